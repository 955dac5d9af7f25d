import { nodeByteCodecs } from '../../dev/node/nodeByteCodecs';
import { openNodeDatabase } from '../../dev/node/nodeDatabase';
import { createNodeFileSystem } from '../../dev/node/nodeFileSystem';
import { createTemporaryDirectory } from '../support/testContext';
import { describeByteCodecsContract } from './byteCodecsContract';
import { describeDatabaseContract } from './databaseContract';
import { describeFileSystemContract } from './fileSystemContract';

describeFileSystemContract('Node', () => createNodeFileSystem(createTemporaryDirectory()));
describeDatabaseContract('Node', () => openNodeDatabase(':memory:'));
describeByteCodecsContract('Node', nodeByteCodecs);
