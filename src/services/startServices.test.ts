import fs from 'node:fs';
import { createTestContext } from '../../tests/support/testContext';
import { startServices } from './startServices';

test('a launch removes the temporary files of the previous run', async () => {
  const context = await createTestContext();
  const { temporary } = context.fileSystem.directories;
  fs.writeFileSync(`${temporary}/shared.eml`, 'Subject: private');

  const stopServices = await startServices(context, () => () => {});
  stopServices();

  expect(fs.readdirSync(temporary)).toEqual([]);
});
