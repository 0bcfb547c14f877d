import { createFilePicker } from './import/create-file-picker';
import { uriFiles } from './receipts/uri-files';

export const filePicker = createFilePicker(uriFiles);
