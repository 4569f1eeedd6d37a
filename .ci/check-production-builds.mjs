// Fails when a phone bundle or the server build contains development or test code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NON_PRODUCTION_PATH = /(^|\/)(bench|dev|e2e|test)\/|\.(spec|test)\./;

function listBundleSources(platform) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'));
  return sources.filter((source) => !source.includes('node_modules'));
}

const filePathsByBuild = {
  android: listBundleSources('android'),
  ios: listBundleSources('ios'),
  server: readdirSync('server/dist', { recursive: true }),
};

for (const [buildName, filePaths] of Object.entries(filePathsByBuild)) {
  assert.ok(filePaths.length > 0, `The ${buildName} build lists no files`);
  assert.deepEqual(
    filePaths.filter((filePath) => NON_PRODUCTION_PATH.test(filePath)),
    [],
  );
  console.log(`${buildName}: ${filePaths.length} files, all production code`);
}
