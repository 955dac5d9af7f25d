import { describeDatabaseContract } from '../../../tests/contracts/databaseContract';
import { describeFileSystemContract } from '../../../tests/contracts/fileSystemContract';
import { createAppContainer } from '../../../tests/support/expoMocks/device';
import { openExpoDatabase } from './expoDatabase';
import { createExpoFileSystem } from './expoFileSystem';

describeFileSystemContract('Expo', () => {
  createAppContainer();
  return createExpoFileSystem();
});

describeDatabaseContract('Expo', () => openExpoDatabase(createAppContainer()));
