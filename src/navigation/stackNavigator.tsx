import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AmericanLifeScreen } from '../screens/americanLife/AmericanLifeScreen';
import { LifeCheckScreen } from '../screens/americanLife/LifeCheckScreen';
import { LifeLessonScreen } from '../screens/americanLife/LifeLessonScreen';
import { CategoryDetailScreen } from '../screens/categories/CategoryDetailScreen';
import { SearchScreen } from '../screens/categories/SearchScreen';
import { StudyListScreen } from '../screens/categories/StudyListScreen';
import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import { EpisodesScreen } from '../screens/conversation/EpisodesScreen';
import { DrivingScreen } from '../screens/driving/DrivingScreen';
import { DrivingSetupScreen } from '../screens/driving/DrivingSetupScreen';
import { DerbyScreen } from '../screens/games/DerbyScreen';
import { StreetballScreen } from '../screens/games/StreetballScreen';
import { StreetBasesScreen } from '../screens/games/StreetBasesScreen';
import { ItemViewScreen } from '../screens/itemView/ItemViewScreen';
import { ListeningScreen } from '../screens/listening/ListeningScreen';
import { PainDetailsScreen } from '../screens/pain/PainDetailsScreen';
import { PainReportScreen } from '../screens/pain/PainReportScreen';
import { PainScreen } from '../screens/pain/PainScreen';
import { QuickPhrasesScreen } from '../screens/quickPhrases/QuickPhrasesScreen';
import { SituationScreen } from '../screens/quickPhrases/SituationScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TrainingScreen } from '../screens/training/TrainingScreen';
import { StackLayout } from './StackLayout';
import { tabNavigator } from './tabNavigator';

export const stackNavigator = createNativeStackNavigator({
  layout: ({ state, children }) => <StackLayout state={state}>{children}</StackLayout>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs: tabNavigator,
    Training: TrainingScreen,
    ItemView: ItemViewScreen,
    DrivingSetup: DrivingSetupScreen,
    Driving: DrivingScreen,
    CategoryDetail: CategoryDetailScreen,
    StudyList: StudyListScreen,
    Search: SearchScreen,
    Streetball: StreetballScreen,
    StreetBases: StreetBasesScreen,
    Derby: DerbyScreen,
    Episodes: EpisodesScreen,
    Conversation: ConversationScreen,
    AmericanLife: AmericanLifeScreen,
    LifeLesson: LifeLessonScreen,
    LifeCheck: LifeCheckScreen,
    QuickPhrases: QuickPhrasesScreen,
    Situation: SituationScreen,
    Listening: ListeningScreen,
    Pain: PainScreen,
    PainDetails: PainDetailsScreen,
    PainReport: PainReportScreen,
    Settings: SettingsScreen,
    About: AboutScreen,
  },
});
