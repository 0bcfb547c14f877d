import { LockedFeature } from '../LockedFeature';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollBody } from '../screen/ScrollBody';

const LOCKED_TEXTS = {
  taxYear: {
    screenTitle: 'Tax year',
    title: 'Your year, ready for tax time',
    message: 'Every payment, expense and mile, sorted into the lines of Schedule C.',
  },
  exports: {
    screenTitle: 'Exports',
    title: 'Hand over your books',
    message: 'A PDF report for your tax preparer, and spreadsheets of your books, gigs and miles.',
  },
  contractorSummaries: {
    screenTitle: '1099 summaries',
    title: 'Know who needs a 1099',
    message: 'See what you paid each bandmate in a year, and keep their tax IDs safe on your phone.',
  },
  invoices: {
    screenTitle: 'Invoices',
    title: 'Invoice a gig in a minute',
    message: 'Send a PDF with the deposit credited, and get reminded when it’s overdue.',
  },
};

interface LockedScreenProps {
  feature: keyof typeof LOCKED_TEXTS;
}

/** Replaces a screen of Money & Taxes that is beyond the user's tier. */
export function LockedScreen({ feature }: LockedScreenProps) {
  const { screenTitle, title, message } = LOCKED_TEXTS[feature];
  return (
    <Screen header={<ScreenHeader title={screenTitle} />}>
      <ScrollBody>
        <LockedFeature feature={feature} title={title} message={message} />
      </ScrollBody>
    </Screen>
  );
}
