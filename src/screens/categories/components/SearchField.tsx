import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactElement, startTransition, useOptimistic, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [typedText, setTypedText] = useOptimistic(query);

  /** A keystroke paints the field first. The results follow in a render that typing can interrupt. */
  function changeText(text: string): void {
    startTransition(() => {
      setTypedText(text);
      onChangeQuery(text);
    });
  }

  function clearQuery(): void {
    changeText('');
    inputRef.current?.focus();
  }

  return (
    <View className="my-1 mr-3 flex-1 justify-center">
      <TextField
        ref={inputRef}
        autoFocus
        role="searchbox"
        enterKeyHint="search"
        autoCapitalize="none"
        // The keyboard would correct words of the other language.
        autoCorrect={false}
        label={t('browse.search.label')}
        placeholder={t('home.search')}
        value={typedText}
        onChangeText={changeText}
        className="pr-12"
      />
      {query !== '' && (
        <View className="absolute right-0">
          <IconButton icon={CircleX} label={t('browse.search.clear')} onPress={clearQuery} />
        </View>
      )}
    </View>
  );
}
