export type MapAssets = object;
