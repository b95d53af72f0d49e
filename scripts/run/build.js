// Exports the browser app to dist/, unless nothing that goes into it has changed.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { installPackages } = require('./install');
const { filesAt, inProject, runExpo } = require('./tools');

const SOURCES = [
  'index.ts',
  'src',
  'assets',
  'public',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'scripts/run/build.js',
];
const TESSERACT = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];
const STAMP = inProject('dist', '.sources');

/** @returns {string} */
function fingerprint() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesAt(inProject(source)))) {
    if (/\.test\.tsx?$/.test(file)) continue;
    hash.update(path.relative(inProject(), file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

function build() {
  const sources = fingerprint();
  if (fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8') === sources) return;

  installPackages();
  console.error('Building the browser app…');
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], { quiet: true });
  for (const file of TESSERACT) {
    fs.cpSync(require.resolve(file), inProject('dist', 'tesseract', path.basename(file)));
  }
  fs.writeFileSync(STAMP, sources);
}

if (require.main === module) build();

module.exports = { build };
