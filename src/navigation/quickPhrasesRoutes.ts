import { ListeningScreen } from '../screens/listening/ListeningScreen';
import { QuickPhrasesScreen } from '../screens/quickPhrases/QuickPhrasesScreen';
import { SituationScreen } from '../screens/quickPhrases/SituationScreen';

export const quickPhrasesScreens = {
  QuickPhrases: QuickPhrasesScreen,
  Situation: SituationScreen,
  Listening: ListeningScreen,
};
