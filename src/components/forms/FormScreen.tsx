import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Column } from '../Flex';
import type { QuickActionTarget } from '../quick-actions/quick-actions';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { ScrollBody } from '../screen/ScrollBody';

interface FormScreenProps {
  title: string;
  form: { submitForm: () => void; isSaving: boolean };
  submitLabel: string;
  /** Displayed beside the submit button. */
  summary?: ReactNode;
  quickActionTarget?: QuickActionTarget;
  children: ReactNode;
}

export function FormScreen({
  title,
  form,
  submitLabel,
  summary,
  quickActionTarget,
  children,
}: FormScreenProps) {
  return (
    <Screen
      header={<ScreenHeader title={title} isModal quickActionTarget={quickActionTarget} />}
      footer={
        <>
          {summary ? <Column isFlexible>{summary}</Column> : null}
          <Button label={submitLabel} isFlexible isBusy={form.isSaving} onPress={form.submitForm} />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
