/** iOS reports LAError -8. Android reports only a system message, matched here in English and French. */
const LOCK_OUT_PATTERN = /Code=-8\b|too many attempts|tentatives/i;

/** In another system language a lock-out fails each prompt at once, which uses up the attempts. */
export function isLockOutError(error: unknown): boolean {
  return LOCK_OUT_PATTERN.test(String(error));
}
