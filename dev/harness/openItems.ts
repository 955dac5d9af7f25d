// Opens every item of an archive as the viewer does, and fails on the first error.
import { listSelectionItemIds } from '../../src/services/browse/selection';
import { openItem } from '../../src/services/reader/openItem';
import { importArchiveArgument, runCommand } from './command';
import { withHarnessContext } from './harnessContext';

void runCommand(() =>
  withHarnessContext('node', async (context) => {
    const archive = await importArchiveArgument(context, process.argv[2] ?? '');
    const query = { archiveId: archive.id };
    const pages = listSelectionItemIds(context, { type: 'query', query, excludedItemIds: [] });
    const itemIds = [...pages].flat();
    for (const itemId of itemIds) {
      await openItem(context, itemId);
    }
    return { openedItemCount: itemIds.length };
  }),
);
