import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GradientText } from '@/components/GradientText';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { type CalendarDate, getYear, getYearRange } from '@/lib/calendar-date';
import { formatDate } from '@/lib/date-format';
import { findMileageRate, isMileageRateMissing } from '@/lib/mileage';
import { formatCentsPerMile } from '@/lib/taxes/mileage-rate-form';
import { useMileageRates, useSetting, useToday } from '@/state/settings';

function openRateForm(startDate: CalendarDate) {
  router.push({ pathname: '/taxes/mileage-rate-form', params: { startDate } });
}

export default function MileageRatesScreen() {
  const today = useToday();
  const customRates = useSetting('customMileageRates');
  const rates = useMileageRates();
  const currentRate = findMileageRate(today, rates);
  const isRateMissing = isMileageRateMissing(today, rates);
  const newRateStartDate = isRateMissing ? getYearRange(getYear(today)).startDate : today;

  return (
    <Screen
      header={<ScreenHeader title="Mileage rates" />}
      footer={
        <Button label="Add a rate" icon="plus" isFlexible onPress={() => openRateForm(newRateStartDate)} />
      }
    >
      <ScrollBody>
        <Card>
          <Text variant="label">Per mile today</Text>
          <GradientText variant="figure">{`${formatCentsPerMile(currentRate)}¢`}</GradientText>
          <Text variant="caption">Each trip takes the rate of its own date.</Text>
        </Card>
        {isRateMissing && (
          <Notice
            title={`No rate for ${getYear(today)} yet`}
            message={`Trips use ${getYear(currentRate.startDate)}’s until you add the rate from irs.gov.`}
            onPress={() => openRateForm(newRateStartDate)}
          />
        )}
        <SectionHeader title="All rates" />
        <RowGroup>
          {rates.map((rate) => (
            <ListRow
              key={rate.startDate}
              title={`From ${formatDate(rate.startDate, 'monthDayYear')}`}
              subtitle={customRates.includes(rate) ? 'Set by you' : 'IRS standard rate'}
              value={`${formatCentsPerMile(rate)}¢`}
              valueColor={rate === currentRate ? 'date' : 'textPrimary'}
              hasChevron
              onPress={() => openRateForm(rate.startDate)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
