const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

// Naming what goes in leaves everything else out.
const KEPT = ['SQLite', 'logos'].map((folder) => `<include domain="file" path="${folder}/" />`).join('');

/** Android's own backup stops altogether past 25 MB, so it takes the records and leaves the photos. */
module.exports = function withRecordsBackup(config) {
  // Android 11 and older read the first file, and later versions the second.
  withAndroidFile(
    config,
    'main/res/xml/backup_rules.xml',
    `<full-backup-content>${KEPT}</full-backup-content>`,
  );
  withAndroidFile(
    config,
    'main/res/xml/data_extraction_rules.xml',
    `<data-extraction-rules>
  <cloud-backup>${KEPT}</cloud-backup>
  <device-transfer>${KEPT}</device-transfer>
</data-extraction-rules>`,
  );
  return withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};
