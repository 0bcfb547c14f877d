export interface Option<Value> {
  value: Value;
  label: string;
}

/** Turns a record of labels, such as `BOOKING_TYPE_LABELS`, into options in its key order. */
export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
