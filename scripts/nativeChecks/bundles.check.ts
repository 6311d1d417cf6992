import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

const MAX_BUNDLE_BYTES = 6_000_000;

function findBundle(platform: string): string {
  const directory = `dist/_expo/static/js/${platform}`;
  return `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`;
}

for (const platform of ['ios', 'android']) {
  void test(`the ${platform} bundle is at most 6 MB`, (context) => {
    const byteCount = statSync(findBundle(platform)).size;
    context.diagnostic(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB`);
    assert.ok(byteCount <= MAX_BUNDLE_BYTES, `The bundle has ${byteCount} bytes`);
  });

  void test(`the ${platform} bundle holds the app and nothing from dev/ or test/`, () => {
    const { sources } = JSON.parse(readFileSync(`${findBundle(platform)}.map`, 'utf8')) as {
      sources: string[];
    };
    assert.ok(sources.includes('/src/App.tsx'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
      [],
    );
  });
}
