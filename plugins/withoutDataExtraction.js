const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRules(config) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  await fs.cp(
    path.join(__dirname, 'dataExtractionRules.xml'),
    path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
  );
  return config;
}

function setRulesAttribute(config) {
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$;
  attributes['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup: false` stops cloud backup but not the transfer to a new phone. */
module.exports = function withoutDataExtraction(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), setRulesAttribute);
};
