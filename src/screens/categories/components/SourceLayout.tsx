import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { type ListRenderItem, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { DeferredMount } from '../../../components/DeferredMount';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import type { StudySource } from '../../../domain/studySource';
import { useSourceName } from '../../../hooks/useSourceName';
import { ItemDetailRow } from './ItemDetailRow';
import { ItemList } from './ItemList';
import { NoteEditor } from './NoteEditor';
import { PracticeChips } from './PracticeChips';

const INITIAL_ROW_COUNT = 4;
/** The scroll offset at which the heading's title has left the screen. */
const TITLE_SCROLL_OFFSET = 40;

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
  const navigation = useNavigation();
  const name = useSourceName(source);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  // The editor is outside the list, which may unmount a row and would take the draft with it.
  const [editedItem, setEditedItem] = useState<Item | null>(null);
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) => <ItemDetailRow item={item} onEditNote={setEditedItem} />,
    [],
  );

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <View className={`border-b ${isTitleHidden ? 'border-outline' : 'border-transparent'}`}>
          <ScreenHeader>
            {isTitleHidden && (
              <ThemedText variant="label" numberOfLines={1} className="flex-1 pr-3">
                {name}
              </ThemedText>
            )}
          </ScreenHeader>
        </View>
      }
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
      <DeferredMount>
        <ItemList
          items={items}
          initialRowCount={INITIAL_ROW_COUNT}
          renderItem={renderItem}
          onScroll={(offsetY) => setIsTitleHidden(offsetY > TITLE_SCROLL_OFFSET)}
          header={
            <View className="gap-3 pb-2">
              {heading}
              <PracticeChips source={source} disabled={isPracticeDisabled} />
            </View>
          }
        />
      </DeferredMount>
      {editedItem && <NoteEditor item={editedItem} onClose={() => setEditedItem(null)} />}
    </ScreenLayout>
  );
}
