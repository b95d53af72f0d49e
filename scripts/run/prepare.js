// npm runs this when it packs the project or installs it from git, and both need dist/.
// It also runs after a plain install in a clone, which does not.
const path = require('node:path');

const { build } = require('./build');
const { inProject } = require('./tools');

const isInstallInClone =
  ['ci', 'install'].includes(process.env.npm_command) &&
  process.env.npm_config_global !== 'true' &&
  path.relative(process.env.INIT_CWD ?? '', inProject()) === '';

if (!isInstallInClone) build();
