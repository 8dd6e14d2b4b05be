import { type ReactElement, useDeferredValue, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from './components/SearchField';
import { SearchResults } from './components/SearchResults';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  // A keystroke paints the field first. The results follow in a render that typing can interrupt.
  const deferredQuery = useDeferredValue(query);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScreenLayout
        isScrollable={false}
        header={
          <ScreenHeader>
            <SearchField query={query} onChangeQuery={setQuery} />
          </ScreenHeader>
        }
      >
        <SearchResults query={deferredQuery} onChangeQuery={setQuery} />
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
