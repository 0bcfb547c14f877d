export interface MapAssets {
  /** Reads a range of the PMTiles archive that is bundled with the app. */
  readBasemap(offset: number, byteCount: number): Promise<Uint8Array>;
}
