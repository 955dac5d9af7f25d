// Usage: run-harness.mjs convert|search|sample|open-items|bench [ARGUMENTS] [--profile node|iphone|portable]
// The command is bundled first, because `node --jitless` cannot run a TypeScript loader.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { builtinModules } from 'node:module';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';

const ENTRY_POINTS = {
  convert: 'dev/harness/convert.ts',
  search: 'dev/harness/search.ts',
  sample: 'dev/sample/writeSampleArchive.ts',
  'open-items': 'dev/harness/openItems.ts',
  bench: 'dev/benchmarks/main.ts',
};

/** Selects the builds of libraries that Metro selects, instead of those with Node fast paths. */
const PHONE_RESOLUTION = {
  platform: 'neutral',
  conditions: ['react-native'],
  mainFields: ['main'],
};

const [command, ...commandArguments] = process.argv.slice(2);
const { profile = 'node' } = parseArgs({
  args: commandArguments,
  options: { profile: { type: 'string' } },
  strict: false,
}).values;

// Inside the repository, so that the bundle resolves better-sqlite3; unique, for concurrent runs.
fs.mkdirSync('.cache', { recursive: true });
const bundleDirectory = fs.mkdtempSync('.cache/harness-');
const nodeFlags = {
  node: [],
  iphone: ['--jitless'],
  portable: ['--jitless', '--require', `./${bundleDirectory}/portableGlobals.js`],
};

try {
  await build({
    entryPoints: {
      main: ENTRY_POINTS[command],
      portableGlobals: 'dev/harness/portableGlobals.ts',
    },
    outdir: bundleDirectory,
    bundle: true,
    format: 'cjs',
    ...(profile === 'portable' ? PHONE_RESOLUTION : { platform: 'node' }),
    external: ['node:*', ...builtinModules, 'better-sqlite3', '@playwright/test'],
  });
  const { status } = spawnSync(
    process.execPath,
    [...(nodeFlags[profile] ?? []), `${bundleDirectory}/main.js`, ...commandArguments],
    { stdio: 'inherit' },
  );
  process.exitCode = status ?? 1;
} finally {
  fs.rmSync(bundleDirectory, { recursive: true });
}
