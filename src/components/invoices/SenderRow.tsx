import { openSenderForm } from '@/state/invoices';
import { useSetting } from '@/state/settings';

import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';

export function SenderRow() {
  const { name } = useSetting('invoiceSender');
  if (name === '') {
    return (
      <Notice
        icon="user"
        title="Add your details"
        message="Your name and how to pay you, for every invoice."
        onPress={openSenderForm}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="user"
        iconColor="person"
        title={name}
        subtitle="Your invoice details"
        onPress={openSenderForm}
      />
    </RowGroup>
  );
}
