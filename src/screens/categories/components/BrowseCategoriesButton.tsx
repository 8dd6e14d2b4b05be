import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';

export function BrowseCategoriesButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      variant="secondary"
      label={t('browse.browseCategories')}
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Categories' }))}
    />
  );
}
