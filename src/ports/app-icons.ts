export type AppIcons = object;
