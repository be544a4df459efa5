import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { useReferenceError } from '@/components/picker/use-reference-error';
import { ScreenList } from '@/components/screen-list';
import type { SearchResponse, SearchResult } from '@/data/search/search-hooks';
import { isValidReference } from '@/lib/scripture/parse-reference';
import type { ParsedReference } from '@/lib/scripture/parse-reference';
import type { VerseRange } from '@/lib/scripture/reference';

import { ReferenceRow } from './reference-row';
import { ResultRow } from './result-row';

interface SearchResultsProps {
  response: SearchResponse;
  reference: ParsedReference;
  onOpen: (range: VerseRange) => void;
  onEndReached: () => void;
  onClearScope: () => void;
}

export function SearchResults({
  response,
  reference,
  onOpen,
  onEndReached,
  onClearScope,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation('search');
  const referenceError = useReferenceError(reference);
  const { keywords, scope, matches, results } = response;
  const renderResult = useCallback<ListRenderItem<SearchResult>>(
    ({ item }) => <ResultRow result={item} onPress={() => onOpen(item.range)} />,
    [onOpen]
  );

  if (results.length === 0 && reference.kind === 'unrecognized') {
    const hasMatchesElsewhere = matches.length > 0;
    return (
      <EmptyState
        icon="search"
        preset="desert"
        title={t('noResults.title')}
        message={t(hasMatchesElsewhere ? 'noResults.inScope' : 'noResults.anywhere')}
        action={
          hasMatchesElsewhere
            ? { label: t('noResults.clearScope'), onPress: onClearScope }
            : undefined
        }
      />
    );
  }

  return (
    <ScreenList
      // A new search starts at the top.
      key={[scope, ...keywords].join()}
      testID="search-results"
      data={results}
      renderItem={renderResult}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <>
          {isValidReference(reference) && <ReferenceRow reference={reference} onOpen={onOpen} />}
          {results.length === 0 && referenceError !== undefined && (
            <Notice message={referenceError} />
          )}
        </>
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}
