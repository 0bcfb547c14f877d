import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ExportChoices } from '@/components/exports/ExportChoices';
import { PeriodPicker } from '@/components/exports/PeriodPicker';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { LockedScreen } from '@/components/taxes/LockedScreen';
import { getInitialPeriod } from '@/lib/exports/period';
import { useToday } from '@/state/settings';
import { useHasFeature } from '@/state/tier';

export default function ExportsScreen() {
  const parameters = useLocalSearchParams<{ month?: string; year?: string }>();
  const [period, setPeriod] = useState(getInitialPeriod(parameters, useToday()));
  if (!useHasFeature('exports')) return <LockedScreen feature="exports" />;

  return (
    <Screen header={<ScreenHeader title="Exports" />}>
      <ScrollBody>
        <PeriodPicker period={period} onChange={setPeriod} />
        <ExportChoices range={period.range} />
      </ScrollBody>
    </Screen>
  );
}
