const RESET_WORDS = ['reset', 'borrar'];

/** Either language's word confirms, since the direction may be unreadable when a reset is needed. */
export function isResetConfirmed(input: string): boolean {
  return RESET_WORDS.includes(input.trim().toLowerCase());
}
