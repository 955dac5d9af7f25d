import { portableByteCodecs } from '../../src/adapters/portableByteCodecs';
import type { ByteCodecs } from '../../src/types/byteCodecs';
import { nodeByteCodecs } from '../node/nodeByteCodecs';

export const PROFILES = ['node', 'iphone', 'portable'] as const;

export type Profile = (typeof PROFILES)[number];

/** The rest of each profile is Node flags, which run-harness.mjs sets. */
export const PROFILE_CODECS: Record<Profile, ByteCodecs> = {
  node: nodeByteCodecs,
  iphone: nodeByteCodecs,
  portable: portableByteCodecs,
};

export function parseProfile(text = 'node'): Profile {
  const profile = PROFILES.find((name) => name === text);
  if (!profile) {
    throw new Error(`--profile must be one of ${PROFILES.join(', ')}; got "${text}"`);
  }
  return profile;
}
