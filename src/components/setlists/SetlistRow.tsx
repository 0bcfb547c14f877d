import { formatTotals, type SetlistSummary } from '@/lib/setlists/setlist';

import { ListRow, type ListRowProps } from '../ListRow';

interface SetlistRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  setlist: SetlistSummary;
}

export function SetlistRow({ setlist, ...rowProps }: SetlistRowProps) {
  return (
    <ListRow
      icon="list"
      iconColor="song"
      title={setlist.name}
      subtitle={formatTotals(setlist)}
      {...rowProps}
    />
  );
}
