// metro.transformer.js turns this module into its own source text.
declare module 'maplibre-gl/dist/maplibre-gl-csp-worker.js' {
  const workerSource: string;
  export default workerSource;
}
