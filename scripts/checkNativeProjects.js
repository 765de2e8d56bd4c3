// Checks the steps of a phone build that need no Android or Apple SDK: autolinking and codegen.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { dependencies } = require('../package.json');
const projectConfig = require('../react-native.config');
const runReactNativeCommand = require('./runReactNativeCommand');

const PLATFORMS = ['android', 'ios'];

function getPackagePath(packageName, ...segments) {
  return path.join(__dirname, '..', 'node_modules', packageName, ...segments);
}

/** Returns the dependencies that have native code and that react-native.config.js leaves linked. */
function listNativePackages(platform) {
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .filter(name => fs.readdirSync(getPackagePath(name)).some(file => file.endsWith('.podspec')))
    .filter(name => projectConfig.dependencies[name]?.platforms[platform] !== null);
}

function checkAutolinking(platform, packageNames) {
  const config = JSON.parse(runReactNativeCommand(['config', `--platform=${platform}`]));
  assert.ok(config.project[platform], `No ${platform} project was found`);
  for (const name of packageNames) {
    assert.ok(
      config.dependencies[name]?.platforms[platform],
      `${name} is not linked on ${platform}`,
    );
  }
}

function listGeneratedFileNames(platform) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wattmile-codegen-'));
  try {
    runReactNativeCommand(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);
    return fs.readdirSync(outputDirectory, { recursive: true }).map(file => path.basename(file));
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

function checkCodegen(platform, packageNames) {
  const fileNames = listGeneratedFileNames(platform);
  for (const name of packageNames) {
    const { codegenConfig } = require(getPackagePath(name, 'package.json'));
    if (codegenConfig && !codegenConfig.includesGeneratedCode) {
      const hasOutput = fileNames.some(fileName => fileName.startsWith(codegenConfig.name));
      assert.ok(hasOutput, `Codegen wrote nothing for ${name} on ${platform}`);
    }
  }
}

for (const platform of PLATFORMS) {
  const packageNames = listNativePackages(platform);
  checkAutolinking(platform, packageNames);
  checkCodegen(platform, packageNames);
  console.log(`${platform}: ${packageNames.length} packages pass autolinking and codegen`);
}
