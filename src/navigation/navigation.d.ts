import type { StaticParamList } from '@react-navigation/native';

import type { stackNavigator } from './stackNavigator';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof stackNavigator> {}
  }
}
