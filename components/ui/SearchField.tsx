import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { TextInput } from './form/TextInput';
import { IconButton } from './IconButton';

const DEBOUNCE_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

export interface SearchState {
  text: string;
  /** The trimmed text once typing has paused; undefined when it is empty. */
  term: string | undefined;
  setText: (text: string) => void;
}

export function useSearch(): SearchState {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  return { text, term: debouncedText || undefined, setText };
}

export function SearchField({ label, search }: { label: string; search: SearchState }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      value={search.text}
      onChangeText={search.setText}
      trailing={
        search.text !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('actions.clear')}
            onPress={() => search.setText('')}
          />
        )
      }
    />
  );
}
