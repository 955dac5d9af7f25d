// Starts Expo with dev/ as its project root. Arguments are passed on to `expo start`.
import { spawn } from 'node:child_process';
import fs from 'node:fs';

// Metro cannot bundle SQLite's WebAssembly loader, so the browser preview gets it as static files.
const SQLITE_DIRECTORY = 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm';
for (const fileName of ['sqlite3.js', 'sqlite3.wasm']) {
  fs.cpSync(`${SQLITE_DIRECTORY}/${fileName}`, `dev/public/sqlite/${fileName}`);
}

const expo = spawn(
  process.execPath,
  ['node_modules/expo/bin/cli', 'start', 'dev', '--go', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env } },
);
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
