export const backupSettingsShape = {};
