import { type ComponentType, useState } from 'react';

import type { InlinePickerProps, PickerRequest } from '@/ports/date-time-picker';
import { colors } from '@/theme';

import { Button } from '../Button';
import { Column, Row } from '../Flex';
import { Sheet } from '../overlays/Sheet';

export interface DateTimeRequest extends PickerRequest {
  title: string;
}

interface InlinePickerSheetProps extends DateTimeRequest {
  InlinePicker: ComponentType<InlinePickerProps>;
  onResolve: (value: string | null) => void;
}

export function InlinePickerSheet({
  InlinePicker,
  title,
  mode,
  value,
  isClearable,
  onResolve,
}: InlinePickerSheetProps) {
  const [draftValue, setDraftValue] = useState(value);
  return (
    <Sheet title={title} onClose={() => onResolve(null)} isDraggable={false}>
      <Column align="center">
        <InlinePicker mode={mode} value={draftValue} accentColor={colors.accent} onChange={setDraftValue} />
      </Column>
      <Row gap="sm">
        {isClearable && <Button label="Clear" variant="secondary" isFlexible onPress={() => onResolve('')} />}
        <Button label="Done" isFlexible onPress={() => onResolve(draftValue)} />
      </Row>
    </Sheet>
  );
}
