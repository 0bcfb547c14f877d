import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

export function BackupBenefits() {
  return (
    <RowGroup>
      <ListRow
        icon="upload-cloud"
        iconColor="song"
        title="Nothing to remember"
        subtitle="It runs after every change"
      />
      <ListRow
        icon="shield"
        iconColor="income"
        title="Only you can read it"
        subtitle="Encrypted on your phone"
      />
      <ListRow
        icon="clock"
        iconColor="date"
        title="30 days of history"
        subtitle="Go back to before a mistake"
      />
    </RowGroup>
  );
}
