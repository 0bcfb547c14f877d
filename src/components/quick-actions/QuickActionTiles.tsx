import { splitIntoChunks } from '@/lib/collections';
import type { QuickActionId } from '@/lib/quick-actions';
import { useAction } from '@/state/actions';
import { useSetting } from '@/state/settings';

import { ActionTile } from '../ActionTile';
import { Column, Row } from '../Flex';
import { QUICK_ACTIONS } from './quick-actions';

const MAX_TILES_PER_ROW = 4;

export function QuickActionTiles() {
  const ids = useSetting('quickActionIds');
  const [runQuickAction] = useAction(async (context, id: QuickActionId) =>
    QUICK_ACTIONS[id].runAction(context, {}),
  );
  if (ids.length === 0) return null;

  const rowCount = Math.ceil(ids.length / MAX_TILES_PER_ROW);
  return (
    <Column gap="sm">
      {splitIntoChunks(ids, Math.ceil(ids.length / rowCount)).map((rowIds, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {rowIds.map((id) => (
            <ActionTile
              key={id}
              {...QUICK_ACTIONS[id]}
              isPrimary={id === ids[0]}
              onPress={() => runQuickAction(id)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
