import { AmericanLifeScreen } from '../screens/americanLife/AmericanLifeScreen';
import { LifeCheckScreen } from '../screens/americanLife/LifeCheckScreen';
import { LifeLessonScreen } from '../screens/americanLife/LifeLessonScreen';

export const americanLifeScreens = {
  AmericanLife: AmericanLifeScreen,
  LifeLesson: LifeLessonScreen,
  LifeCheck: LifeCheckScreen,
};
