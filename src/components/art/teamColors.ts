/** The uniform that the illustrated players and staff wear. It is the same in both schemes. */
export const TEAM_GREEN = '#117A4B';
export const TEAM_DARK_GREEN = '#0B5334';
export const TEAM_YELLOW = '#FFC928';
export const JERSEY = '#F7F7F4';
