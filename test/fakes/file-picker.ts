import type { FilePicker } from '@/ports/file-picker';

export function createFakeFilePicker(): FilePicker {
  return {};
}
