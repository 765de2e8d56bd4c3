// Writes build/PLATFORM.bundle as Hermes bytecode. Usage: node scripts/buildBundle.js android|ios
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const runReactNativeCommand = require('./runReactNativeCommand');

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function assertNoDevelopmentModules(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = sources
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(modulePath => DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]));

  if (developmentModules.length > 0) {
    throw new Error(`The release bundle contains ${developmentModules.join(', ')}`);
  }
}

function compileBytecode(scriptPath, bytecodePath) {
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermescPath = path.join(packageDirectory, 'hermesc', HERMESC_PATHS[process.platform]);
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, scriptPath]);
}

function buildBundle(platform) {
  if (platform !== 'android' && platform !== 'ios') {
    throw new Error(`platform must be "android" or "ios", but it is "${platform}"`);
  }
  const scriptPath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);

  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.rmSync(bytecodePath, { force: true });
  // As in Gradle and Xcode, minification is left to hermesc.
  runReactNativeCommand([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevelopmentModules(sourceMapPath);
  compileBytecode(scriptPath, bytecodePath);

  const sizeInKilobytes = Math.round(fs.statSync(bytecodePath).size / 1000);
  console.log(`Wrote ${path.relative(PROJECT_ROOT, bytecodePath)} (${sizeInKilobytes} kB)`);
}

buildBundle(process.argv[2]);
