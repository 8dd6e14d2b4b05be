import type { ScreenState } from './AppDriver';
import { americanLifeStates } from './americanLife';
import { browseStates } from './browse';
import { conversationStates } from './conversation';
import { drivingStates } from './driving';
import { gamesStates } from './games';
import { homeStates } from './home';
import { painStates } from './pain';
import { quickPhrasesStates } from './quickPhrases';
import { settingsStates } from './settings';
import { trainingStates } from './training';

export const SCREEN_STATES: ScreenState[] = [
  ...homeStates,
  ...trainingStates,
  ...drivingStates,
  ...browseStates,
  ...gamesStates,
  ...conversationStates,
  ...americanLifeStates,
  ...settingsStates,
  ...quickPhrasesStates,
  ...painStates,
];
