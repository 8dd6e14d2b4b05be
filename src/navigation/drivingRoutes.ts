import { DrivingScreen } from '../screens/driving/DrivingScreen';
import { DrivingSetupScreen } from '../screens/driving/DrivingSetupScreen';

export const drivingScreens = { DrivingSetup: DrivingSetupScreen, Driving: DrivingScreen };
