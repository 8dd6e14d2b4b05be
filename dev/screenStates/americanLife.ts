import type { ScreenState } from './AppDriver';

export const americanLifeStates: ScreenState[] = [];
