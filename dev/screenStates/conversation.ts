import type { ScreenState } from './AppDriver';

export const conversationStates: ScreenState[] = [];
