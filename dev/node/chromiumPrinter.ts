import { type ChildProcess, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { clearTimeout, setTimeout } from 'node:timers';
import { AppError } from '../../src/types/errors';
import type { Printer } from '../../src/types/platform';
import { findChromium } from './chromium';

/** Relative to the repository root, which is the working directory of every npm script. */
const SERVER_PATH = 'dev/node/print-server.mjs';
const IDLE_TIMEOUT_MS = 2_000;

/** Sends one document to `server`, which keeps this process alive only until it answers. */
function requestPdf(server: ChildProcess, html: string, path: string): Promise<void> {
  server.channel?.ref();
  return new Promise<void>((resolve, reject) => {
    const rejectPrint = (message: string): void => reject(new AppError('printFailed', message));
    server.once('disconnect', () => rejectPrint(`${SERVER_PATH} has ended`));
    server.once('message', ({ errorMessage }: { errorMessage?: string }) =>
      errorMessage === undefined ? resolve() : rejectPrint(errorMessage),
    );
    server.send({ html, path });
  }).finally(() => {
    server.removeAllListeners('disconnect');
    server.channel?.unref();
  });
}

/** Starts Chromium for the first document and stops it when idle. Calls must not overlap. */
export function createChromiumPrinter(temporaryDirectory: string): Printer {
  let server: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  return {
    async printToFile(html) {
      clearTimeout(idleTimer);
      if (!server?.connected) {
        // An empty execArgv keeps `--jitless` from being inherited.
        server = fork(SERVER_PATH, [findChromium()], { execArgv: [] });
        server.unref();
      }
      const path = `${temporaryDirectory}/${randomUUID()}.pdf`;
      await requestPdf(server, html, path);
      idleTimer = setTimeout(() => server?.disconnect(), IDLE_TIMEOUT_MS);
      idleTimer.unref();
      return path;
    },
  };
}
