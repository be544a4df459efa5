import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { BackButton } from '@/components/header';
import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryContent } from '@/components/query-content';
import { Screen, ScreenColumn } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { spacing } from '@/constants/layout';
import { useAddRecentSearch } from '@/data/search/recent-search-hooks';
import { useSearch } from '@/data/search/search-hooks';
import { countMatches } from '@/data/search/search-scope';
import type { SearchScope } from '@/data/search/search-scope';
import { openPassage } from '@/lib/navigation';
import type { VerseRange } from '@/lib/scripture/reference';

import { RecentSearches } from './recent-searches';
import { ScopeFilter } from './scope-filter';
import { SearchResults } from './search-results';
import { StatusLine } from './status-line';
import { useSearchInput } from './use-search-input';

const parametersSchema = z.object({ query: z.string().default('') });

/** The returned function is stable, so that a keystroke does not render the previous results. */
function useOpenResult(
  searchText: string,
  addRecentSearch: (searchText: string) => void
): (range: VerseRange) => void {
  const searchTextRef = useRef(searchText);
  useEffect(() => {
    searchTextRef.current = searchText;
  }, [searchText]);

  return useCallback(
    (range) => {
      Keyboard.dismiss();
      addRecentSearch(searchTextRef.current);
      openPassage(range);
    },
    [addRecentSearch]
  );
}

function Search({ initialText }: { initialText: string }): ReactNode {
  const { t } = useTranslation('search');
  const { text, query, reference, fieldKey, changeText, replaceText } = useSearchInput(initialText);
  const [scope, setScope] = useState<SearchScope>('all');
  const search = useSearch(query, scope);
  const { mutate: addRecentSearch } = useAddRecentSearch();
  const matches = search.data?.matches ?? [];
  const isReference = reference.kind !== 'unrecognized';
  const openResult = useOpenResult(isReference ? text : query, addRecentSearch);

  return (
    <Screen>
      <ScreenColumn style={styles.header}>
        <BackButton />
        <SearchField
          key={fieldKey}
          placeholder={t('placeholder')}
          query={text}
          autoFocus={text === ''}
          style={styles.fill}
          onChangeQuery={changeText}
          onSubmit={() => addRecentSearch(query)}
        />
      </ScreenColumn>
      {matches.length > 0 && <ScopeFilter matches={matches} scope={scope} onSelect={setScope} />}
      <StatusLine text={text} isReference={isReference} verseCount={countMatches(matches, scope)} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <QueryContent query={search}>
          {(response) =>
            response.keywords.length === 0 && !isReference ? (
              <RecentSearches onSelect={replaceText} />
            ) : (
              <SearchResults
                response={response}
                reference={reference}
                onOpen={openResult}
                onEndReached={() => void search.fetchNextPage({ cancelRefetch: false })}
                onClearScope={() => setScope('all')}
              />
            )
          }
        </QueryContent>
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function SearchScreen(): ReactNode {
  const { data } = parametersSchema.safeParse(useLocalSearchParams());
  return data ? <Search key={data.query} initialText={data.query} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  fill: { flex: 1 },
});
