import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { MenuGroup } from '../../../components/MenuGroup';
import { useRecentSessions } from '../useRecentSessions';
import { ProgressSection } from './ProgressSection';
import { SessionRow } from './SessionRow';

export function RecentSessions(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useRecentSessions();

  if (sessions === null) {
    return null;
  }
  return (
    <ProgressSection title={t('progress.sessions.title')}>
      {sessions.length === 0 ? (
        <EmptyState
          icon={ClipboardList}
          title={t('progress.sessions.emptyTitle')}
          message={t('progress.sessions.emptyMessage')}
        >
          <ActionButton
            label={t('home.training.title')}
            onPress={() => navigation.navigate('Training', { source: { type: 'review' } })}
          />
        </EmptyState>
      ) : (
        <MenuGroup>
          {sessions.map((session) => (
            <SessionRow key={session.record.id} {...session} />
          ))}
        </MenuGroup>
      )}
    </ProgressSection>
  );
}
