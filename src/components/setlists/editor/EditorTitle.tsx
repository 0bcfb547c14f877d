import { StyleSheet, type ViewProps } from 'react-native';

import { calculateTotals, formatTotals, getEntries, type Setlist } from '@/lib/setlists/setlist';
import { useAction } from '@/state/actions';
import { spacing } from '@/theme';

import { Button } from '../../Button';
import { Column, Row } from '../../Flex';
import { RecordTitle } from '../../screen/RecordTitle';
import { startStageMode } from '../../stage/start-stage-mode';
import { Text } from '../../Text';

/** A longer name takes the full width, above the Stage button. */
const MAX_INLINE_NAME_LENGTH = 14;

interface EditorTitleProps extends Pick<ViewProps, 'onLayout'> {
  setlist: Setlist;
}

export function EditorTitle({ setlist, onLayout }: EditorTitleProps) {
  const [openStage] = useAction((context) => startStageMode(context, setlist));
  const totals = calculateTotals(getEntries(setlist.sections));
  const isNameInline = setlist.name.length <= MAX_INLINE_NAME_LENGTH;

  return (
    <Column gap="xs" onLayout={onLayout} style={styles.block}>
      {!isNameInline && <RecordTitle title={setlist.name} />}
      <Row gap="sm">
        <Column isFlexible>
          {isNameInline && <RecordTitle title={setlist.name} />}
          <Text color="textSecondary">{formatTotals(totals)}</Text>
        </Column>
        {totals.songCount > 0 && <Button label="Stage" icon="play" isCompact onPress={openStage} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: spacing.md },
});
