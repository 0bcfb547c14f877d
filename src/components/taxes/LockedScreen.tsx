import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { LockedFeature } from '../LockedFeature';
import { RowGroup } from '../RowGroup';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollBody } from '../screen/ScrollBody';

interface LockedText {
  screenTitle: string;
  title: string;
  message: string;
  benefits: [IconName, string][];
}

const LOCKED_TEXTS = {
  cutPayments: {
    screenTitle: 'Bandmate pay',
    title: 'Never lose track of a cut',
    message: 'Know who’s been paid, and who’s still waiting.',
    benefits: [
      ['users', 'What you owe each bandmate'],
      ['check-circle', 'Several gigs settled in one go'],
      ['calendar', 'Totals for every year'],
    ],
  },
  taxYear: {
    screenTitle: 'Tax year',
    title: 'Your year, ready for tax time',
    message: 'Every payment, expense and mile, sorted for Schedule C.',
    benefits: [
      ['list', 'Each line, with its records'],
      ['truck', 'Mileage, fuel and meals worked out'],
      ['alert-circle', 'Unpaid gigs caught before you file'],
    ],
  },
  exports: {
    screenTitle: 'Exports',
    title: 'Hand over your books',
    message: 'For a month, a year or any dates you choose.',
    benefits: [
      ['file-text', 'A PDF report for your tax preparer'],
      ['grid', 'Spreadsheets of your books and gigs'],
      ['truck', 'Your mileage log'],
    ],
  },
  contractorSummaries: {
    screenTitle: '1099 summaries',
    title: 'Know who needs a 1099',
    message: 'See what you paid each bandmate, year by year.',
    benefits: [
      ['flag', 'A flag for everyone at the threshold'],
      ['shield', 'Tax IDs in your phone’s secure storage'],
      ['share', 'A PDF or spreadsheet to hand over'],
    ],
  },
  invoices: {
    screenTitle: 'Invoices',
    title: 'Invoice a gig in a minute',
    message: 'The pay, deposit and client fill in by themselves.',
    benefits: [
      ['file-text', 'A PDF with your name and how to pay you'],
      ['bell', 'Reminders to send it, and when it’s late'],
      ['check-circle', 'Mark it paid, and it’s in your books'],
    ],
  },
} satisfies Record<string, LockedText>;

interface LockedScreenProps {
  feature: keyof typeof LOCKED_TEXTS;
}

/** Replaces a screen of Money & Taxes that is beyond the user's tier. */
export function LockedScreen({ feature }: LockedScreenProps) {
  const { screenTitle, title, message, benefits } = LOCKED_TEXTS[feature];
  return (
    <Screen header={<ScreenHeader title={screenTitle} />}>
      <ScrollBody>
        <LockedFeature feature={feature} title={title} message={message} />
        <RowGroup>
          {benefits.map(([icon, benefit]) => (
            <ListRow key={icon} icon={icon} iconColor="income" title={benefit} />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
