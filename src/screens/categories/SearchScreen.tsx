import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from './components/SearchField';
import { SearchResults } from './components/SearchResults';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');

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
        <SearchResults query={query} onChangeQuery={setQuery} />
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
