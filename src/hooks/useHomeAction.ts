import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ResultAction } from '../components/result/ResultLayout';

/** The Home button of a result screen. */
export function useHomeAction(): ResultAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('common.home'),
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' })),
  };
}
