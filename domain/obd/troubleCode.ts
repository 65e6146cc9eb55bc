import { z } from 'zod';

const TROUBLE_CODE_PATTERN = /^[PCBU][0-3][0-9A-F]{3}$/;

export const troubleCodeSchema = z.string().regex(TROUBLE_CODE_PATTERN);

/** The first match applies. Only the generic powertrain ranges identify a subsystem. */
const SYSTEM_PATTERNS = [
  [/^P[02][0-2]/, 'fuelAndAir'],
  [/^P[02]3/, 'ignition'],
  [/^P[02]4/, 'emissions'],
  [/^P05/, 'speedAndIdle'],
  [/^P[02]6/, 'computer'],
  [/^P(0[7-9]|27)/, 'transmission'],
  [/^P0[A-C]/, 'hybrid'],
  [/^C/, 'chassis'],
  [/^B/, 'body'],
  [/^U/, 'network'],
] as const;

export function getCodeSystem(code: string) {
  return SYSTEM_PATTERNS.find(([pattern]) => pattern.test(code))?.[1] ?? 'powertrain';
}

export function isManufacturerCode(code: string): boolean {
  return /^(P1|P3[0-3]|[CBU][12])/.test(code);
}

/** The top two bits of the 16-bit word select the letter; the rest are four hex digits. */
export function decodeTroubleCode(word: number): string {
  const digits = (word % 0x4000).toString(16).toUpperCase().padStart(4, '0');
  return 'PCBU'.charAt(Math.floor(word / 0x4000)) + digits;
}

/** Returns null when text is not one code. No code has the letter O, so it is read as zero. */
export function parseTroubleCode(text: string): string | null {
  const code = text
    .toUpperCase()
    .replace(/[\s.-]/g, '')
    .replace(/O/g, '0');
  return TROUBLE_CODE_PATTERN.test(code) ? code : null;
}
