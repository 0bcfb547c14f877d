import { FEATURE_RULES, type Tier } from '@/lib/tiers';

import type { IconName } from '../Icon';

interface Benefit {
  icon: IconName;
  title: string;
  detail: string;
}

const { venues, moneyEntries, mileageEntries } = FEATURE_RULES;

export const TIER_BENEFITS: Record<Tier, Benefit[]> = {
  free: [
    { icon: 'calendar', title: 'Unlimited gigs and bands', detail: 'With cuts, deposits and your take' },
    {
      icon: 'navigation',
      title: 'Everything for show day',
      detail: 'Map, drive time, weather and reminders',
    },
    { icon: 'music', title: 'Your song library', detail: 'Plus search, receipt scans and the monthly audit' },
    {
      icon: 'map-pin',
      title: `${venues.freeLimit} venues`,
      detail: `${moneyEntries.freeLimit} money entries and ${mileageEntries.freeLimit} mileage logs`,
    },
  ],
  premium: [
    { icon: 'unlock', title: 'No limits', detail: 'Every venue, tip, expense and mile' },
    { icon: 'list', title: 'Setlists', detail: 'Build your sets and take them on stage' },
    { icon: 'users', title: 'Bandmate pay', detail: 'Who’s been paid and who’s still owed' },
    { icon: 'pie-chart', title: 'Your tax year, added up', detail: 'With CSV and PDF exports' },
    { icon: 'bell', title: 'Follow-up reminders', detail: 'A nudge when it’s time to call a venue' },
    { icon: 'cloud', title: 'Automatic backup', detail: 'Encrypted, so only you can read it' },
    { icon: 'gift', title: 'Future Premium features', detail: 'At no extra cost' },
  ],
  business: [
    { icon: 'file-text', title: 'PDF invoices', detail: 'Made from a gig, with reminders to send them' },
    { icon: 'clipboard', title: '1099 summaries', detail: 'What you paid each bandmate, by year' },
    { icon: 'star', title: 'Everything in Premium', detail: 'No limits, setlists, exports and backup' },
  ],
};
