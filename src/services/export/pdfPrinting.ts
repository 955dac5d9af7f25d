import { AppError } from '../../types/errors';
import type { OutputDirectory } from '../../types/exporter';
import type { Printer } from '../../types/platform';
import type { Task } from '../../types/task';
import { withTimeout } from '../../utils/withTimeout';
import { isItemError } from '../itemErrors';
import type { ServiceContext } from '../serviceContext';
import { getAppActivity, wasInBackgroundSince } from './appActivity';
import { copyBytes } from './copyBytes';

export const PRINT_TIMEOUT_MS = 60_000;
const CANCELLATION_POLL_MS = 50;

/** The last call queued on each printer. Every call builds a web view and a PDF in memory. */
const printQueues = new WeakMap<Printer, Promise<unknown>>();

/** Prints `html` to the file at `segments`, after the prints that were requested earlier. */
export async function writePdf(
  context: ServiceContext,
  task: Task,
  output: OutputDirectory,
  html: string,
  segments: readonly string[],
): Promise<void> {
  const { fileSystem } = context;
  const pdfPath = await printWithRetry(context, task, html);
  try {
    const info = fileSystem.getInfo(pdfPath);
    if (!info) {
      throw new AppError('printFailed', `printToFile returned the missing file ${pdfPath}`);
    }
    const file = output.openFile(segments);
    await copyBytes(fileSystem, pdfPath, info.size, file, task);
    file.commit();
  } finally {
    fileSystem.deleteFile(pdfPath);
  }
}

/** The system suspends the printer's web view in the background, which is not an error of the item. */
async function printWithRetry(context: ServiceContext, task: Task, html: string): Promise<string> {
  const activityAtStart = getAppActivity(context);
  try {
    return await queuePrint(context, task, html);
  } catch (error) {
    if (!isItemError(error) || !wasInBackgroundSince(context, activityAtStart)) {
      throw error;
    }
    await waitForForeground(context, task);
    return printWithRetry(context, task, html);
  }
}

async function waitForForeground(context: ServiceContext, task: Task): Promise<void> {
  while (getAppActivity(context).isInBackground) {
    await new Promise((resolve) => setTimeout(resolve, CANCELLATION_POLL_MS));
    await task.yieldIfDue();
  }
}

/** Neither a print nor its wait can be aborted, so the file of an abandoned print is deleted. */
async function queuePrint(context: ServiceContext, task: Task, html: string): Promise<string> {
  const { printer, fileSystem } = context;
  let isResultDiscarded = false;
  const printDocument = async (): Promise<string> => {
    await task.yieldIfDue();
    const pdfPath = await printer.printToFile(html).catch(throwPrintError);
    if (isResultDiscarded) {
      fileSystem.deleteFile(pdfPath);
    }
    return pdfPath;
  };
  const previousPrint = printQueues.get(printer) ?? Promise.resolve();
  const result = previousPrint.then(() =>
    withTimeout(printDocument(), PRINT_TIMEOUT_MS, 'printFailed'),
  );
  printQueues.set(
    printer,
    Promise.allSettled([result]).then(() => undefined),
  );
  try {
    return await rejectOnCancellation(result, task);
  } catch (error) {
    isResultDiscarded = true;
    throw error;
  }
}

function throwPrintError(cause: unknown): never {
  throw cause instanceof AppError
    ? cause
    : new AppError('printFailed', 'printToFile failed', { cause });
}

function rejectOnCancellation<Result>(promise: Promise<Result>, task: Task): Promise<Result> {
  let timer: ReturnType<typeof setInterval>;
  return new Promise<Result>((resolve, reject) => {
    timer = setInterval(() => task.yieldIfDue().catch(reject), CANCELLATION_POLL_MS);
    promise.then(resolve, reject);
  }).finally(() => clearInterval(timer));
}
