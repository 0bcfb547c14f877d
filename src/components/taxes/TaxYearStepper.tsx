import { router } from 'expo-router';

import { PeriodStepper } from '../PeriodStepper';

interface TaxYearStepperProps {
  year: number;
}

/** Changes the route's `year` parameter. */
export function TaxYearStepper({ year }: TaxYearStepperProps) {
  return (
    <PeriodStepper
      unit="year"
      title={String(year)}
      caption="By date paid"
      onStep={(step) => router.setParams({ year: String(year + step) })}
    />
  );
}
