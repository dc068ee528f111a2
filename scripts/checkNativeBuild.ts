import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundles } from './native/checkBundles';
import { checkNativeProjects } from './native/checkNativeProjects';

const PROJECT_DIRECTORY = path.dirname(__dirname);
const PREBUILD_INPUTS = ['package.json', 'app.config.js', 'assets'];

function runExpo(expoArguments: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: workingDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'practice-native-'));
try {
  const exportDirectory = path.join(scratchDirectory, 'export');
  runExpo(
    ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', exportDirectory],
    PROJECT_DIRECTORY,
  );
  checkBundles(exportDirectory);

  // Prebuild edits package.json and replaces ios/ and android/, so it runs on a copy.
  const prebuildDirectory = path.join(scratchDirectory, 'prebuild');
  for (const name of PREBUILD_INPUTS)
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(prebuildDirectory, name), { recursive: true });
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(prebuildDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], prebuildDirectory);
  checkNativeProjects(prebuildDirectory);
  console.log('Native check passed');
} finally {
  rmSync(scratchDirectory, { recursive: true });
}
