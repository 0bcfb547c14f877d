import type { ReactNode } from 'react';

import { useHasFeature } from '@/state/tier';

import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { LockedScreen } from '../taxes/LockedScreen';

interface CutPaymentsScreenProps {
  title: string;
  children: ReactNode;
}

/** A screen about bandmate pay, which the free tier sees locked. */
export function CutPaymentsScreen({ title, children }: CutPaymentsScreenProps) {
  if (!useHasFeature('cutPayments')) return <LockedScreen feature="cutPayments" />;
  return <Screen header={<ScreenHeader title={title} />}>{children}</Screen>;
}
