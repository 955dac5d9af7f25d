import { portableByteCodecs } from '../../src/adapters/portableByteCodecs';
import { describeByteCodecsContract } from './byteCodecsContract';

describeByteCodecsContract('portable', portableByteCodecs);
