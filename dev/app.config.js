const { expo: productionConfig } = require('../app.json');

/** The paths in app.json are relative to the project's root. */
const rebasedConfig = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./', '"../'));

module.exports = {
  ...rebasedConfig,
  platforms: [...productionConfig.platforms, 'web'],
  web: { output: 'single', favicon: rebasedConfig.icon },
  experiments: { ...productionConfig.experiments, typedRoutes: false },
};
