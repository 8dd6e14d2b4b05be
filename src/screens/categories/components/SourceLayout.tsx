import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Ear from 'lucide-react-native/icons/ear';
import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItem, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { Item } from '../../../domain/content';
import type { StudySource } from '../../../domain/studySource';
import { Chip } from './Chip';
import { ItemDetailRow } from './ItemDetailRow';
import { ItemList } from './ItemList';
import { NoteEditor } from './NoteEditor';

const INITIAL_ROW_COUNT = 4;

interface SourceLayoutProps {
  source: StudySource;
  items: readonly Item[];
  heading: ReactNode;
  practiceLabel: string;
  isPracticeDisabled?: boolean;
}

/** The screen of a category or a study list: its items, and the three ways to practice them. */
export function SourceLayout({
  source,
  items,
  heading,
  practiceLabel,
  isPracticeDisabled = false,
}: SourceLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The first frame has no rows. They render while the screen slides in.
  const deferredItems = useDeferredValue(items, []);
  // The editor is outside the list, which may unmount a row and would take the draft with it.
  const [editedItem, setEditedItem] = useState<Item | null>(null);
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) => <ItemDetailRow item={item} onEditNote={setEditedItem} />,
    [],
  );

  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader />}
      footer={
        <ScreenFooter className="border-t border-outline">
          <ActionButton
            label={practiceLabel}
            disabled={isPracticeDisabled}
            onPress={() => navigation.navigate('Training', { source })}
          />
        </ScreenFooter>
      }
    >
      <ItemList
        items={deferredItems}
        initialRowCount={INITIAL_ROW_COUNT}
        renderItem={renderItem}
        header={
          <View className="gap-3 pb-2">
            {heading}
            <View className="flex-row flex-wrap gap-2">
              <Chip
                icon={CarFront}
                label={t('browse.drive')}
                disabled={isPracticeDisabled}
                onPress={() => navigation.navigate('DrivingSetup', { source })}
              />
              <Chip
                icon={Ear}
                label={t('browse.listen')}
                disabled={isPracticeDisabled}
                onPress={() => navigation.navigate('Listening', { source })}
              />
            </View>
          </View>
        }
      />
      {editedItem && <NoteEditor item={editedItem} onClose={() => setEditedItem(null)} />}
    </ScreenLayout>
  );
}
