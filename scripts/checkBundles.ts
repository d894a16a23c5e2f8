import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const FORBIDDEN_SOURCE =
  /^(dev|test|e2e|scripts|benchmarks)\/|^src\/.*\.test\.tsx?$|^node_modules\/react-native-web\//;

const HERMES_COMPILER = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the bundled modules' paths, relative to the project. */
function readSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    path.relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, source)),
  );
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // Release builds do not minify before Hermes compiles.
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const sources = readSources(sourceMapPath);
  if (!sources.includes('App.tsx')) {
    throw new Error(
      `The source map for platform=${platform} does not list App.tsx`,
    );
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The bundle for platform=${platform} contains development code: ${forbiddenSources.join(', ')}`,
    );
  }

  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

const temporaryDirectory = mkdtempSync(
  path.join(tmpdir(), 'mastline-bundles-'),
);
try {
  checkBundle('android', temporaryDirectory);
  checkBundle('ios', temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
