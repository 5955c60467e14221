const { copyFileSync, existsSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const {
  IOSConfig,
  WarningAggregator,
  withDangerousMod,
  withXcodeProject,
} = require('expo/config-plugins');

const manifest = require('../src/domain/perception/modelManifest.json');

/** Returns the paths of the downloaded models, and warns about each missing one. */
function findModelPaths({ projectRoot, platform }) {
  return Object.values(manifest)
    .filter(({ isBundled }) => isBundled)
    .map(({ fileName }) => path.join(projectRoot, 'assets', 'models', fileName))
    .filter((modelPath) => {
      if (existsSync(modelPath)) return true;
      WarningAggregator.addWarningForPlatform(
        platform,
        'withBundledModels',
        `${path.basename(modelPath)} is missing, so this build cannot detect obstacles. ` +
          'Run "npm -w frontend run models:download", then prebuild again.',
      );
      return false;
    });
}

function copyAndroidAssets(config) {
  const assetDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/assets');
  mkdirSync(assetDirectory, { recursive: true });
  for (const modelPath of findModelPaths(config.modRequest)) {
    copyFileSync(modelPath, path.join(assetDirectory, path.basename(modelPath)));
  }
  return config;
}

function addIosResources(config) {
  const project = config.modResults;
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
  for (const modelPath of findModelPaths(config.modRequest)) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: path.relative(config.modRequest.platformProjectRoot, modelPath),
      groupName: 'Resources',
      project,
      isBuildFile: true,
    });
  }
  return config;
}

/**
 * Ships the model weights as native resources. Metro never sees them, so the JavaScript bundle
 * builds without them. expo-asset's plugin would do this, but it rejects the .tflite extension.
 */
module.exports = function withBundledModels(config) {
  return withXcodeProject(
    withDangerousMod(config, ['android', copyAndroidAssets]),
    addIosResources,
  );
};
