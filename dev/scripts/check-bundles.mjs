// Exports the release bundles and checks that no development module is in them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\/|\.test\.tsx?$/;

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'mailtrunk-export-'));
const readJson = (relativePath) =>
  JSON.parse(fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8'));

try {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      outputDirectory,
      // The Hermes compiler has no Linux binary for Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const { fileMetadata } = readJson('metadata.json');
  for (const platform of PLATFORMS) {
    const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
    assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
      `The ${platform} bundle contains development modules`,
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/ or tests/`);
  }
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
