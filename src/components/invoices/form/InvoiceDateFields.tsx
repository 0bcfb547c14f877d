import { useWatch } from 'react-hook-form';

import type { InvoiceFormPartProps } from './invoice-form-props';
import { DateField } from '../../forms/DateField';
import { SwitchField } from '../../forms/SwitchField';
import { NotificationNotice } from '../../reminders/NotificationNotice';
import { RowGroup } from '../../RowGroup';

export function InvoiceDateFields({ control }: Pick<InvoiceFormPartProps, 'control'>) {
  const hasReminder = useWatch({ control, name: 'hasReminder' });
  return (
    <>
      <DateField control={control} name="issueDate" label="Invoice date" />
      <DateField control={control} name="dueDate" label="Due date" />
      <RowGroup>
        <SwitchField
          control={control}
          name="hasReminder"
          label="Remind me to send it"
          icon="bell"
          iconColor="date"
        />
      </RowGroup>
      {hasReminder && (
        <>
          <DateField control={control} name="reminderDate" label="Remind me on" />
          <NotificationNotice />
        </>
      )}
    </>
  );
}
