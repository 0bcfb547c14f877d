import { getStorageKey } from './storage-keys';

/** A JSON value in `localStorage`, separate for each install of the preview. */
export function createStoredValue<Value>(name: string, getDefaultValue: () => Value) {
  return {
    getValue(): Value {
      const json = localStorage.getItem(getStorageKey(name));
      return json === null ? getDefaultValue() : JSON.parse(json);
    },
    setValue: (value: Value) => localStorage.setItem(getStorageKey(name), JSON.stringify(value)),
  };
}
