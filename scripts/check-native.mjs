// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

/**
 * @param {string} command
 * @param {Record<string, string>} options
 * @returns {string} The command's standard output.
 */
function runReactNative(command, options) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    { encoding: 'utf8' }
  );
}

/** @param {string} filePath */
function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

/** @param {string} platform */
function checkAutolinking(platform) {
  const { project, dependencies } = JSON.parse(
    runReactNative('config', { platform })
  );
  assert(project[platform], `Autolinking found no ${platform} project`);
  const libraries = Object.values(dependencies).filter(
    (library) => library.platforms[platform]
  );
  console.log(`${platform}: ${libraries.length} libraries autolinked`);
}

/**
 * @param {string} platform
 * @param {string} outputDirectory
 */
function checkCodegen(platform, outputDirectory) {
  runReactNative('codegen', {
    platform,
    outputPath: path.join(outputDirectory, platform),
  });
  console.log(`${platform}: codegen succeeded`);
}

/**
 * @param {string} platform
 * @param {string} outputDirectory
 */
function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative('bundle', {
    platform,
    'dev': 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(outputDirectory, platform),
  });

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devModules = sources.filter((source) =>
    source.startsWith(path.resolve('dev') + path.sep)
  );
  assert(
    devModules.length === 0,
    `The ${platform} bundle holds dev modules: ${devModules.join(', ')}`
  );

  // The flags of both release builds.
  execFileSync(HERMESC_PATHS[process.platform], [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  assert(
    statSync(bytecodePath).size <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode is ${formatFileSize(bytecodePath)}, over the limit of ${MAX_BYTECODE_BYTES} bytes`
  );
  console.log(
    `${platform}: bundle ${formatFileSize(bundlePath)}, bytecode ${formatFileSize(bytecodePath)}`
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'jikapay-native-'));
try {
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform, temporaryDirectory);
    checkBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
