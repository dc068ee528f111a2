import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

const FORBIDDEN_SOURCES = [
  /^\/(dev|test|e2e|bench|scripts)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(react-native-web|react-dom|pdfjs-dist|@expo\/metro-runtime)\//,
  /\/node_modules\/expo-sqlite\/web\//,
  /\/node_modules\/kysely\/dist\/migration\/index\.js$/,
];

function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const bundleNames = readdirSync(bundleDirectory).filter((name) => !name.endsWith('.map'));
  assert.equal(bundleNames.length, 1, `Expected one ${platform} bundle, found ${bundleNames.length}`);
  const bundlePath = path.join(bundleDirectory, bundleNames[0] ?? '');

  const bytecode = readFileSync(bundlePath);
  assert.equal(
    bytecode.toString('hex', 0, 8),
    HERMES_MAGIC_HEX,
    `The ${platform} bundle is not Hermes bytecode`,
  );

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  // Also proves that source paths have the form that FORBIDDEN_SOURCES expects.
  assert.ok(
    sources.includes('/src/device/createDeviceServices.ts'),
    `The ${platform} bundle lacks the device services`,
  );
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCES.some((pattern) => pattern.test(source)),
  );
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains development or browser modules`);

  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(1)} MB of Hermes bytecode from ${sources.length} modules`,
  );
}

export function checkBundles(exportDirectory: string): void {
  checkBundle(exportDirectory, 'ios');
  checkBundle(exportDirectory, 'android');
}
