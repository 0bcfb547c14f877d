export const taxSettingsShape = {};
