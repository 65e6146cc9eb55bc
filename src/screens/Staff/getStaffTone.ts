import type { Tone } from '../../constants/theme';

const STAFF_TONES: Tone[] = ['info', 'violet', 'success', 'warning'];

/** Gives neighbouring rows of a staff list different colours. */
export function getStaffTone(memberIndex: number): Tone {
  return STAFF_TONES[memberIndex % STAFF_TONES.length] ?? 'info';
}
