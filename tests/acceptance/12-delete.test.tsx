import fs from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { STANDARD_ARCHIVE } from '../../dev/fixtures/standardArchive';
import { importArchive } from '../../src/services/import/importArchive';
import { pressAndWait } from '../support/archiveScreens';
import { listStoredData } from '../support/archiveState';
import { renderApp } from '../support/renderApp';
import { createSourceFile } from '../support/sourceFiles';
import { createTestContext } from '../support/testContext';

test('acceptance check 12: Delete', async () => {
  const context = await createTestContext();
  const source = createSourceFile(STANDARD_ARCHIVE, 'Work.olm');
  await importArchive(context, source);
  await renderApp(context);

  fireEvent(screen.getByRole('button', { name: /^Work/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pressAndWait(context, 'Delete archive');

  expect(screen.getByRole('heading', { name: 'Add an .olm archive' })).toBeOnTheScreen();
  expect(listStoredData(context)).toEqual([]);
  expect(fs.existsSync(source.path)).toBe(true);
});
