const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes an XML file under android/app/src. */
module.exports = function withAndroidFile(config, file, xml) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, 'app', 'src', file);
      fs.mkdirSync(path.dirname(target), { recursive: true });
      fs.writeFileSync(target, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      return mod;
    },
  ]);
};
