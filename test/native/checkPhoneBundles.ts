// Runs after `expo export`: prints each platform's bytecode size, and fails if a bundle holds preview or test code.
import { ok, deepEqual } from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const FORBIDDEN_SOURCE =
  /^\/(dev|test)\/|^\/(?!node_modules\/).*\.test\.tsx?$|\/node_modules\/(sql\.js|react-native-web)\//;

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  ok(sources.includes('/app/App.tsx'), `the ${platform} source map does not list /app/App.tsx`);
  deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
    `the ${platform} bundle holds preview or test modules`,
  );
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
