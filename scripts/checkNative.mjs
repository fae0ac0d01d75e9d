// Runs the steps of a phone build that need neither the Android SDK nor Xcode.
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.resolve('build/native');
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_SIZE_MB = 6.5;
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web'];
const HERMESC_DIRECTORY = { darwin: 'osx-bin', linux: 'linux64-bin' }[process.platform];
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const METRO_PORT = 8091;
const METRO_TIMEOUT_MS = 600_000;

const env = { ...process.env, TAPPA_API_URL: 'https://api.example.test', RNDT_DEV: '1' };

function runCommand(command, args) {
  const { status, stdout, stderr, error } = spawnSync(command, args, { env, encoding: 'utf8' });
  if (status !== 0) {
    throw new Error(`${command} ${args.join(' ')} failed: ${error?.message ?? stderr}`);
  }
  return stdout;
}

function checkAutolinking(platform) {
  const { dependencies } = JSON.parse(runCommand('react-native', ['config']));
  const { dependencies: linkedDependencies } = JSON.parse(
    runCommand('expo-modules-autolinking', ['react-native-config', '--json', '-p', platform]),
  );
  const { modules: expoModules } = JSON.parse(
    runCommand('expo-modules-autolinking', ['resolve', '--json', '-p', platform]),
  );

  const unlinkedNames = Object.keys(dependencies).filter(
    name => !linkedDependencies[name]?.platforms[platform],
  );
  assert.deepEqual(unlinkedNames, [], `${platform} does not link: ${unlinkedNames}`);
  assert(
    expoModules.some(({ packageName }) => packageName === 'expo-image'),
    `${platform} does not link expo-image`,
  );
  console.log(`${platform}: ${Object.keys(linkedDependencies).length} libraries autolinked`);
}

function runCodegen(platform) {
  runCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}`,
  ]);
  console.log(`${platform}: codegen passed`);
}

function buildReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkBundleModules(platform, bundlePath) {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sections.flatMap(({ map }) => map.sources);
  const prefixes = FORBIDDEN_DIRECTORIES.map(directory => path.resolve(directory) + path.sep);
  const forbiddenPaths = sources.filter(source =>
    prefixes.some(prefix => source.startsWith(prefix)),
  );

  assert.deepEqual(forbiddenPaths, [], `${platform} bundle contains: ${forbiddenPaths}`);
  console.log(`${platform}: release bundle has ${sources.length} modules`);
}

function checkBytecodeSize(platform, bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  const summary = `${platform}: bytecode is ${sizeMb.toFixed(2)} MB, limit ${MAX_BYTECODE_SIZE_MB} MB`;

  assert(sizeMb <= MAX_BYTECODE_SIZE_MB, summary);
  console.log(summary);
}

async function waitUntilReady(metro) {
  for await (const line of createInterface(metro.stdout)) {
    if (line.includes('Dev server ready')) {
      return;
    }
  }
  throw new Error(`Metro exited before listening on port ${METRO_PORT}`);
}

async function checkDevelopmentBundle() {
  const metro = spawn('react-native', ['start', '--host=127.0.0.1', `--port=${METRO_PORT}`], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: METRO_TIMEOUT_MS,
  });
  try {
    await waitUntilReady(metro);
    metro.stdout.resume();
    const response = await fetch(`http://127.0.0.1:${METRO_PORT}/index.bundle?platform=android`);
    const body = await response.text();

    assert(response.ok, `Metro responded with status ${response.status}: ${body}`);
    console.log('android: Metro served a development bundle');
  } finally {
    metro.kill();
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  runCodegen(platform);
  const bundlePath = buildReleaseBundle(platform);
  checkBundleModules(platform, bundlePath);
  checkBytecodeSize(platform, bundlePath);
}
await checkDevelopmentBundle();
