import { hashText } from './textCipher';

const GROUP_COUNT = 12;
const GROUP_LENGTH = 5;

/** Returns 12 groups of 5 digits. Two phones agree only when both hold the same two public keys. */
export function calculateSafetyCode(ownKey: string, peerKey: string): string[] {
  const view = new DataView(hashText([ownKey, peerKey].sort().join()).buffer);

  return Array.from({ length: GROUP_COUNT }, (_, groupIndex) =>
    String(view.getUint32(groupIndex * 4) % 10 ** GROUP_LENGTH).padStart(GROUP_LENGTH, '0'),
  );
}
