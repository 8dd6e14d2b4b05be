import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

export const settingsScreens = { Settings: SettingsScreen, About: AboutScreen };

export const settingsTabs = { Progress: ProgressScreen };
