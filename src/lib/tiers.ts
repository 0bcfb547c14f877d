export const TIERS = ['free', 'premium', 'business'] as const;
export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;

export const TIER_LABELS: Record<Tier, string> = { free: 'Free', premium: 'Premium', business: 'Business' };

interface FeatureRule {
  requiredTier: PaidTier;
  /** The number of records allowed below `requiredTier`. */
  freeLimit?: number;
  /** Displayed on Upgrade when the feature was refused. */
  lockedMessage: string;
}

export const FEATURE_RULES = {
  venues: {
    requiredTier: 'premium',
    freeLimit: 5,
    lockedMessage: 'The free plan holds 5 venues, archived ones included.',
  },
  moneyEntries: {
    requiredTier: 'premium',
    freeLimit: 5,
    lockedMessage: 'The free plan holds 5 income, tip and expense entries.',
  },
  mileageEntries: {
    requiredTier: 'premium',
    freeLimit: 10,
    lockedMessage: 'The free plan holds 10 mileage logs.',
  },
  setlists: { requiredTier: 'premium', lockedMessage: 'Setlists come with Premium.' },
  cutPayments: {
    requiredTier: 'premium',
    lockedMessage: 'Tracking what you pay bandmates comes with Premium.',
  },
  taxYear: { requiredTier: 'premium', lockedMessage: 'The tax year summary comes with Premium.' },
  exports: { requiredTier: 'premium', lockedMessage: 'CSV and PDF exports come with Premium.' },
  outreachReminders: { requiredTier: 'premium', lockedMessage: 'Follow-up reminders come with Premium.' },
  backup: { requiredTier: 'premium', lockedMessage: 'Automatic backup comes with Premium.' },
  invoices: { requiredTier: 'business', lockedMessage: 'PDF invoices come with Business.' },
  contractorSummaries: { requiredTier: 'business', lockedMessage: '1099 summaries come with Business.' },
} satisfies Record<string, FeatureRule>;

export type Feature = keyof typeof FEATURE_RULES;

export function isFeature(value: string | undefined): value is Feature {
  return value !== undefined && Object.keys(FEATURE_RULES).includes(value);
}

export function includesTier(tier: Tier, requiredTier: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(requiredTier);
}

/**
 * The one access decision. For a feature with a free limit, `resultingCount` is the number of
 * records that would exist after the write.
 */
export function hasAccess(tier: Tier, feature: Feature, resultingCount = 1): boolean {
  const { requiredTier, freeLimit = 0 }: FeatureRule = FEATURE_RULES[feature];
  return includesTier(tier, requiredTier) || resultingCount <= freeLimit;
}

/** Thrown by a service when `hasAccess` refuses. Screens respond by opening Upgrade. */
export class TierError extends Error {
  constructor(readonly feature: Feature) {
    super(`The current tier does not include the feature "${feature}".`);
  }
}
