import { PainDetailsScreen } from '../screens/pain/PainDetailsScreen';
import { PainReportScreen } from '../screens/pain/PainReportScreen';
import { PainScreen } from '../screens/pain/PainScreen';

export const painScreens = {
  Pain: PainScreen,
  PainDetails: PainDetailsScreen,
  PainReport: PainReportScreen,
};
