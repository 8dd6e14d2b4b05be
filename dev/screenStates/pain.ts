import type { ScreenState } from './AppDriver';

export const painStates: ScreenState[] = [];
