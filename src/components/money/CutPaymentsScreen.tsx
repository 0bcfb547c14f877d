import type { ReactNode } from 'react';

import { useHasFeature } from '@/state/tier';

import { LockedFeature } from '../LockedFeature';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';

interface CutPaymentsScreenProps {
  title: string;
  children: ReactNode;
}

/** A screen about bandmate pay, which the free tier sees locked. */
export function CutPaymentsScreen({ title, children }: CutPaymentsScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {useHasFeature('cutPayments') ? (
        children
      ) : (
        <LockedFeature
          feature="cutPayments"
          title="Never lose track of a cut"
          message="See what you owe each bandmate, settle up in one go, and keep totals for every year."
        />
      )}
    </Screen>
  );
}
