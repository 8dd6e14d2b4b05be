import type { ScreenState } from './AppDriver';

export const gamesStates: ScreenState[] = [];
