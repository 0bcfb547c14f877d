import type { ComponentType } from 'react';

/** `value` is a `CalendarDate` in date mode and a `WallTime` in time mode. */
export interface PickerRequest {
  mode: 'date' | 'time';
  value: string;
  /** Offers to clear the value, which resolves with an empty string. */
  isClearable?: boolean;
}

export interface InlinePickerProps extends PickerRequest {
  accentColor: string;
  onChange: (value: string) => void;
}

/** iOS embeds its picker in a view of ours. Android presents a dialog, which resolves null when dismissed. */
export type DateTimePicker =
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> }
  | { presentation: 'dialog'; openDialog(request: PickerRequest): Promise<string | null> };
