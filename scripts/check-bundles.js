/** Builds both release bundles, compiles them with hermesc and checks them. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { ENTRY_FILE, findViolations } = require('./bundle-rules');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const HERMESC_BINARIES = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, file) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), file);
}

function runCommand(command, args) {
  execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform, bundlePath, sourceMapPath) {
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    // Gradle and Xcode also skip minification when they compile with Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
}

function compileBundle(bundlePath, bytecodePath) {
  runCommand(
    resolvePackageFile('hermes-compiler', HERMESC_BINARIES[process.platform]),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
}

function readModulePaths(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative(PROJECT_ROOT, source));
}

function checkPlatform(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  buildBundle(platform, bundlePath, sourceMapPath);
  compileBundle(bundlePath, bytecodePath);

  const modulePaths = readModulePaths(sourceMapPath);
  const bytecodeBytes = fs.statSync(bytecodePath).size;
  const megabytes = (bytecodeBytes / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode, ${modulePaths.length} modules`,
  );

  for (const violation of findViolations({ modulePaths, bytecodeBytes })) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkPlatform('ios');
checkPlatform('android');
