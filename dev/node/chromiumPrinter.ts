import { type ChildProcess, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { AppError } from '../../src/types/errors';
import type { Printer } from '../../src/types/platform';
import { findChromium } from './chromium';

/** Relative to the repository root, which is the working directory of every npm script. */
const SERVER_PATH = 'dev/node/print-server.mjs';
const IDLE_TIMEOUT_MS = 2_000;

/** Starts Chromium for the first document and stops it when idle. Calls must not overlap. */
export function createChromiumPrinter(temporaryDirectory: string): Printer {
  let server: ChildProcess | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function stopServer(): void {
    server?.disconnect();
    server = null;
  }

  return {
    async printToFile(html) {
      clearTimeout(idleTimer);
      // An empty execArgv keeps `--jitless` from being inherited.
      server ??= fork(SERVER_PATH, [findChromium()], { execArgv: [] });
      const path = `${temporaryDirectory}/${randomUUID()}.pdf`;
      server.send({ html, path });
      const [{ errorMessage }] = (await once(server, 'message')) as [{ errorMessage?: string }];
      idleTimer = setTimeout(stopServer, IDLE_TIMEOUT_MS);
      if (errorMessage !== undefined) {
        throw new AppError('printFailed', errorMessage);
      }
      return path;
    },
  };
}
