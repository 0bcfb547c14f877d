// Metro resolves an import of these files to a reference for expo-asset. See metro.config.js.

declare module '*.wasm' {
  const assetReference: number;
  export default assetReference;
}

declare module '*.pmtiles' {
  const assetReference: number;
  export default assetReference;
}

declare module '*.gz' {
  const assetReference: number;
  export default assetReference;
}

declare module '*.png' {
  const assetReference: number;
  export default assetReference;
}
