import type { StackParamList } from './stackNavigator';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
