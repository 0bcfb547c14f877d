import { z } from 'zod';

export const backupSettingsShape = {
  isDataBackupOn: z.boolean().default(true),
  isPhotoBackupOn: z.boolean().default(true),
};
