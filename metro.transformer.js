const expoTransformer = require('@expo/metro-config/babel-transformer');

/**
 * Makes an import of MapLibre's worker yield its source text. The worker that MapLibre assembles from its
 * own functions fails in a native export, where Babel has rewritten them to call helpers outside the worker.
 */
function transformModule({ src, filename, ...parameters }) {
  const isMapWorker = filename.endsWith('maplibre-gl-csp-worker.js');
  const source = isMapWorker ? `export default ${JSON.stringify(src)};` : src;
  return expoTransformer.transform({ ...parameters, filename, src: source });
}

module.exports = { ...expoTransformer, transform: transformModule };
