// Any Expo command, offline and with its telemetry off.
const { installPackages } = require('./install');
const { runExpo } = require('./tools');

installPackages();
runExpo(process.argv.slice(2));
