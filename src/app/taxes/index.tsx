import { type Href, router } from 'expo-router';

import { Badge } from '@/components/Badge';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { type Feature, FEATURE_RULES, hasAccess, TIER_LABELS } from '@/lib/tiers';
import { useTier } from '@/state/tier';

interface AreaLink extends ListRowProps {
  href: Href;
  feature?: Feature;
}

const BOOKKEEPING_LINKS: AreaLink[] = [
  {
    href: '/money/audit',
    icon: 'bar-chart-2',
    iconColor: 'income',
    title: 'Monthly audit',
    subtitle: 'What you made, gig by gig',
  },
  {
    href: '/invoices',
    feature: 'invoices',
    icon: 'file-text',
    iconColor: 'booked',
    title: 'Invoices',
    subtitle: 'Bill a venue or client',
  },
  {
    href: '/money/bandmates',
    feature: 'cutPayments',
    icon: 'users',
    iconColor: 'person',
    title: 'Bandmate payments',
    subtitle: 'Owed and paid, by year',
  },
  {
    href: '/money/venue-ranking',
    icon: 'award',
    iconColor: 'date',
    title: 'Best venues',
    subtitle: 'Profit per room and per hour',
  },
];

const TAX_LINKS: AreaLink[] = [
  {
    href: '/taxes/year',
    feature: 'taxYear',
    icon: 'briefcase',
    iconColor: 'income',
    title: 'Tax year',
    subtitle: 'Schedule C, line by line',
  },
  {
    href: '/taxes/contractors',
    feature: 'contractorSummaries',
    icon: 'user-check',
    iconColor: 'person',
    title: '1099 summaries',
    subtitle: 'Who needs a form from you',
  },
  {
    href: '/taxes/exports',
    feature: 'exports',
    icon: 'download',
    iconColor: 'song',
    title: 'Exports',
    subtitle: 'CSV or PDF for your preparer',
  },
  {
    href: '/taxes/mileage-rates',
    icon: 'truck',
    iconColor: 'date',
    title: 'Mileage rates',
    subtitle: 'The IRS rates, or your own',
  },
];

export default function MoneyAndTaxesScreen() {
  const tier = useTier();

  function renderLink({ href, feature, ...rowProps }: AreaLink) {
    const lockBadge = feature && !hasAccess(tier, feature) && (
      <Badge label={TIER_LABELS[FEATURE_RULES[feature].requiredTier]} icon="lock" color="date" />
    );
    return (
      <ListRow key={rowProps.title} {...rowProps} trailing={lockBadge} onPress={() => router.push(href)} />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Money & Taxes" />}>
      <ScrollBody>
        <SectionHeader title="Your books" />
        <RowGroup>{BOOKKEEPING_LINKS.map(renderLink)}</RowGroup>
        <SectionHeader title="Tax time" caption="For US returns" />
        <RowGroup>{TAX_LINKS.map(renderLink)}</RowGroup>
      </ScrollBody>
    </Screen>
  );
}
