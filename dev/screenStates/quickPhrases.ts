import type { ScreenState } from './AppDriver';

export const quickPhrasesStates: ScreenState[] = [];
