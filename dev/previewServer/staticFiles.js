const fs = require('node:fs');
const path = require('node:path');

const projectRoot = path.resolve(__dirname, '../..');

const CONTENT_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

function listDirectory(urlPrefix, directory) {
  return fs
    .readdirSync(path.join(projectRoot, directory))
    .filter(name => path.extname(name) in CONTENT_TYPES)
    .map(name => [`${urlPrefix}/${name}`, path.join(directory, name)]);
}

const FILES_BY_URL_PATH = new Map([
  ['/', 'dev/public/app.html'],
  ['/frame', 'dev/public/frame.html'],
  ['/sql.wasm', 'node_modules/sql.js/dist/sql-wasm-browser.wasm'],
  ...listDirectory('/public', 'dev/public'),
  ...listDirectory('/fonts', 'assets/fonts'),
  ...listDirectory('/fonts', 'node_modules/@react-native-vector-icons/material-design-icons/fonts'),
]);

function serveStaticFile(urlPath, response, next) {
  const file = FILES_BY_URL_PATH.get(urlPath);
  if (!file) {
    next();
    return;
  }
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(file)]);
  fs.createReadStream(path.join(projectRoot, file)).on('error', next).pipe(response);
}

module.exports = { serveStaticFile };
