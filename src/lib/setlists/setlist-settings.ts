export const setlistSettingsShape = {};
