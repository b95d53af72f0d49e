// Serves the built browser app to this computer only. It needs nothing but Node.
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { pipeline } = require('node:stream');
const { parseArgs } = require('node:util');

const DIST = path.join(__dirname, '..', 'dist');
const DEFAULT_PORT = 8080;
const USAGE = `Usage: builder-invoicing [--port N]

Serves Builder Invoicing to a browser on this computer.
  --port N  ${DEFAULT_PORT} unless given. 0 takes any free port.

The browser keeps separate records for each port.`;

const TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.json': 'application/json',
  '.wasm': 'application/wasm',
  '.ttf': 'font/ttf',
  '.png': 'image/png',
  '.ico': 'image/x-icon',
};

/** @param {string} message @returns {never} */
function stop(message) {
  console.error(message);
  process.exit(1);
}

/** @param {string[]} args @returns {{ port: number }} */
function readOptions(args) {
  let values;
  try {
    const options = { port: { type: 'string' }, help: { type: 'boolean', short: 'h' } };
    ({ values } = parseArgs({ args, options }));
  } catch (error) {
    stop(`${error.message}\n\n${USAGE}`);
  }
  if (values.help) {
    console.log(USAGE);
    process.exit(0);
  }
  const { port = String(DEFAULT_PORT) } = values;
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    stop(`The port must be a whole number from 0 to 65535, not "${port}".`);
  }
  return { port: Number(port) };
}

/** @param {string} root @param {string} url @returns {string | null} The file under `root`, if there is one. */
function fileFor(root, url) {
  try {
    const wanted = decodeURIComponent(url.split('?')[0]);
    const file = path.join(root, wanted === '/' ? 'index.html' : wanted);
    return file.startsWith(root + path.sep) && fs.statSync(file).isFile() ? file : null;
  } catch {
    return null;
  }
}

/** @param {string} root @returns {http.Server} */
function createServer(root) {
  return http.createServer((request, response) => {
    const file = fileFor(root, request.url);
    if (file === null) {
      response.writeHead(404, { 'Content-Type': 'text/plain' }).end('Not found');
      return;
    }
    const isNamedByContent = /[.-][0-9a-f]{32}\b/.test(path.basename(file));
    response.writeHead(200, {
      'Content-Type': TYPES[path.extname(file)] ?? 'application/octet-stream',
      'Cache-Control': isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache',
    });
    pipeline(fs.createReadStream(file), response, () => undefined);
  });
}

/** @param {{ port: number }} options */
function serve({ port }) {
  if (!fs.existsSync(path.join(DIST, 'index.html'))) stop('The app has not been built. Run: npm run build');
  const server = createServer(DIST);
  server.on('error', (error) => {
    const cause = { EADDRINUSE: 'is already in use', EACCES: 'is not open to this user' }[error.code];
    stop(cause ? `Port ${port} ${cause}. Choose another with --port N.` : error.message);
  });
  server.listen(port, '127.0.0.1', () => {
    console.log(`Builder Invoicing is running at http://localhost:${server.address().port}`);
  });
}

module.exports = { createServer, readOptions, serve };
