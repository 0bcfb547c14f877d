import { createFilePicker } from '@/adapters/import/create-file-picker';

import { uriFiles } from './uri-files';

/** The browser's file chooser, through the same Expo module as on a phone. */
export const filePicker = createFilePicker(uriFiles);
