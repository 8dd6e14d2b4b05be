import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Dialect } from '../domain/contentSources';
import { Badge } from './Badge';

export function DialectBadge({ dialect }: { dialect: Dialect }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`common.dialectNames.${dialect}`)}>
      <Badge label={t(`common.dialects.${dialect}`)} />
    </View>
  );
}
