import type { ScreenState } from './AppDriver';

export const drivingStates: ScreenState[] = [];
