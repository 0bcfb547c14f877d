import { router } from 'expo-router';

import { getCurrencyLabels } from '@/lib/currencies';
import { formatPercent } from '@/lib/money';
import { useLocale, useSetting } from '@/state/settings';

import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SettingMenuRow } from './SettingMenuRow';
import { SettingSwitchRow } from './SettingSwitchRow';

export function MoneySettings() {
  const commissionBasisPoints = useSetting('defaultCommissionBasisPoints');
  const currencyLabels = getCurrencyLabels([useSetting('currencyCode'), useLocale().currencyCode]);
  return (
    <RowGroup>
      <ListRow
        icon="percent"
        iconColor="income"
        title="Default commission"
        subtitle={commissionBasisPoints > 0 ? formatPercent(commissionBasisPoints) : 'None'}
        onPress={() => router.push('/settings/commission-form')}
      />
      <ListRow
        icon="truck"
        iconColor="date"
        title="Mileage rates"
        subtitle="The IRS rates, or your own"
        onPress={() => router.push('/taxes/mileage-rates')}
      />
      <SettingMenuRow
        settingKey="currencyCode"
        icon="dollar-sign"
        iconColor="income"
        title="Currency"
        labels={currencyLabels}
        menuMessage="Only the symbol changes. Amounts are not converted."
      />
      <SettingSwitchRow
        settingKey="isPrivacyModeOn"
        icon="eye-off"
        iconColor="person"
        title="Privacy mode"
        subtitle="Hides every amount on screen"
      />
    </RowGroup>
  );
}
