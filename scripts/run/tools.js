// These scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '..', '..');

/** @param {...string} steps @returns {string} */
const inProject = (...steps) => path.join(ROOT, ...steps);

/**
 * Runs a Node program in the project's folder. If it fails, this process ends with the same status.
 * @param {string[]} args
 * @param {{ env?: object, quiet?: boolean }} options `quiet` shows the output only after a failure.
 */
function runNode(args, { env = {}, quiet = false } = {}) {
  const { status, output } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: quiet ? 'pipe' : 'inherit',
    maxBuffer: Infinity,
  });
  if (status === 0) return;
  if (quiet) console.error(output.join(''));
  process.exit(status ?? 1);
}

/** @param {string[]} args @param {{ quiet?: boolean }} options */
function runExpo(args, options = {}) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  runNode([inProject('node_modules', 'expo', 'bin', 'cli'), ...args], { ...options, env });
}

/** @param {string} entry A file or folder. @returns {string[]} Every file at or under it. */
function filesAt(entry) {
  if (!fs.statSync(entry).isDirectory()) return [entry];
  return fs.readdirSync(entry).flatMap((name) => filesAt(path.join(entry, name)));
}

module.exports = { filesAt, inProject, runExpo, runNode };
