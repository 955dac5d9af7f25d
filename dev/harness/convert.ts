import fs from 'node:fs';
import { parseArgs } from 'node:util';
import { getJobOutputPath } from '../../src/services/export/jobOutput';
import { runJob } from '../../src/services/export/startJob';
import { AppError } from '../../src/types/errors';
import { FREE_OUTPUTS, type OutputFormat, UNLOCKED_OUTPUTS } from '../../src/types/job';
import { createFakeLocation } from '../fakeOutputLocations';
import { importArchiveArgument, measureDuration, resolveArgumentPath, runCommand } from './command';
import { withHarnessContext } from './harnessContext';
import { parseProfile } from './profiles';

const USAGE =
  'usage: convert ARCHIVE OUTPUT_DIRECTORY --outputs mbox,ics [--expand-recurrence] [--profile NAME]';
const OUTPUTS = [...FREE_OUTPUTS, ...UNLOCKED_OUTPUTS];
const BYTES_PER_KIB = 1024;

function parseOutput(text: string): OutputFormat {
  const output = OUTPUTS.find((name) => name === text);
  if (!output) {
    throw new Error(`--outputs takes ${OUTPUTS.join(', ')}; got "${text}"`);
  }
  return output;
}

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      outputs: { type: 'string' },
      'expand-recurrence': { type: 'boolean', default: false },
      profile: { type: 'string' },
    },
  });
  const [archiveArgument, outputArgument] = positionals;
  if (!archiveArgument || !outputArgument || !values.outputs) {
    throw new Error(USAGE);
  }
  const outputs = values.outputs.split(',').map(parseOutput);
  const outputDirectory = resolveArgumentPath(outputArgument);

  return withHarnessContext(parseProfile(values.profile), async (context) => {
    const [archive, importMs] = await measureDuration(() =>
      importArchiveArgument(context, archiveArgument),
    );
    fs.mkdirSync(outputDirectory, { recursive: true });
    const [job, jobMs] = await measureDuration(() =>
      runJob(context, {
        archiveId: archive.id,
        outputs,
        options: { expandRecurrence: values['expand-recurrence'] },
        outputLocation: createFakeLocation(outputDirectory),
      }),
    );
    if (job.state !== 'done') {
      throw new AppError(
        job.errorCode ?? 'unexpected',
        job.errorMessage ?? `job.state is ${job.state}`,
      );
    }
    console.error(`Wrote ${getJobOutputPath(context, job)}`);
    return {
      counts: archive.counts,
      processed: job.processed,
      skipped: job.skipped,
      importMs,
      jobMs,
      peakRssBytes: process.resourceUsage().maxRSS * BYTES_PER_KIB,
    };
  });
});
