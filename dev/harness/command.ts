import fs from 'node:fs';
import path from 'node:path';
import { getErrorMessage } from '../../src/services/errorMessages';
import { importArchive } from '../../src/services/import/importArchive';
import type { ServiceContext } from '../../src/services/serviceContext';
import { AppError } from '../../src/types/errors';
import type { Archive } from '../../src/types/model';
import { describeSourceFile } from '../node/nodeDocumentPicker';

/** npm runs scripts in the repository root; `INIT_CWD` is where the user typed the command. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

export function importArchiveArgument(context: ServiceContext, argument: string): Promise<Archive> {
  const archivePath = resolveArgumentPath(argument);
  if (!fs.existsSync(archivePath)) {
    throw new AppError('sourceMissing', `ARCHIVE does not exist: ${archivePath}`);
  }
  return importArchive(context, describeSourceFile(archivePath));
}

export async function measureDuration<Result>(
  work: () => Result | Promise<Result>,
): Promise<[result: Result, durationMs: number]> {
  const startTime = performance.now();
  const result = await work();
  return [result, Math.round(performance.now() - startTime)];
}

/** Prints the command's result as the last line, or the user's message with exit code 1. */
export async function runCommand(command: () => Promise<object>): Promise<void> {
  try {
    console.log(JSON.stringify(await command()));
  } catch (error) {
    console.error(String(error));
    if (error instanceof AppError) {
      const { title, advice } = getErrorMessage(error);
      console.log(`${title}. ${advice}`);
    }
    process.exitCode = 1;
  }
}
