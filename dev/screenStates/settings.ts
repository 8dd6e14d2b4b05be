import type { ScreenState } from './AppDriver';

export const settingsStates: ScreenState[] = [];
