import { ListRow, type ListRowProps } from './ListRow';
import { RowGroup } from './RowGroup';

/** The empty state of one section of a screen: a single row that starts the missing thing. */
export function SuggestionRow(props: ListRowProps) {
  return (
    <RowGroup>
      <ListRow {...props} />
    </RowGroup>
  );
}
