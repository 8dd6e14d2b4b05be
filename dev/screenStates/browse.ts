import type { ScreenState } from './AppDriver';

export const browseStates: ScreenState[] = [];
