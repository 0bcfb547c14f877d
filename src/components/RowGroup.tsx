import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { GroupedRow } from './GroupedRow';

interface RowGroupProps {
  children: ReactNode;
}

/** A card of a few rows with dividers. A list that can grow long uses `PagedList` with `isGrouped`. */
export function RowGroup({ children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
