import { strToU8 } from 'fflate';

import type { FilePicker } from '@/ports/file-picker';

interface FakeFilePicker extends FilePicker {
  /** The contents of the file that the user chooses. Null cancels. */
  contents: string | Uint8Array | null;
  /** The temporary copies that have not been deleted. */
  copyCount: number;
}

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = {
    contents: null,
    copyCount: 0,
    async pickFile() {
      if (picker.contents === null) return null;
      const bytes = typeof picker.contents === 'string' ? strToU8(picker.contents) : picker.contents;
      picker.copyCount += 1;
      return {
        name: 'spreadsheet.csv',
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
        async deleteCopy() {
          picker.copyCount -= 1;
        },
      };
    },
  };
  return picker;
}
