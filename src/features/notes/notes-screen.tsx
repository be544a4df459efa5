import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { TabHeader } from '@/components/header';
import { Notice } from '@/components/notice';
import { QueryContent } from '@/components/query-content';
import { Screen, ScreenColumn } from '@/components/screen';
import { useFeed } from '@/data/feed/feed-hooks';
import { defaultFeedFilter } from '@/data/feed/feed-record';
import { maxQueryLength } from '@/data/search/parse-search-query';
import { openTab } from '@/lib/navigation';

import { FeedFilters } from './feed-filters';
import { FeedList } from './feed-list';
import { NotesHeader } from './notes-header';

interface NoMatchesStateProps {
  hasQuery: boolean;
  onClear: () => void;
}

function NoRecordsScreen(): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  return (
    <Screen>
      <TabHeader title={t('common:tabs.notes')} />
      <EmptyState
        icon="edit-3"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => openTab('/bible') }}
      />
    </Screen>
  );
}

function NoMatchesState({ hasQuery, onClear }: NoMatchesStateProps): ReactNode {
  const { t } = useTranslation('notes');
  return (
    <EmptyState
      icon={hasQuery ? 'search' : 'filter'}
      preset="sea"
      title={t('noMatches.title')}
      message={t(hasQuery ? 'noMatches.search' : 'noMatches.filter')}
      action={{ label: t('noMatches.action'), onPress: onClear }}
    />
  );
}

export function NotesScreen(): ReactNode {
  const { t } = useTranslation('notes');
  const [filter, setFilter] = useState(defaultFeedFilter);
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = searchText?.trim() ?? '';
  const feedQuery = useFeed(filter, query);

  const clearFilters = (): void => {
    setFilter({ ...defaultFeedFilter, order: filter.order });
    setSearchText(null);
  };

  // Appending a page to a hidden feed would mark its outdated pages as fresh.
  const canLoadNextPage = feedQuery.isEnabled && feedQuery.hasNextPage;
  const loadNextPage = (): void => void feedQuery.fetchNextPage({ cancelRefetch: false });

  if (feedQuery.data?.hasRecords === false) {
    // This state has no controls, so a filter would silently hide the next record.
    if (filter.type !== 'all' || searchText !== null) clearFilters();
    return <NoRecordsScreen />;
  }

  return (
    <Screen>
      <NotesHeader
        searchText={searchText}
        order={filter.order}
        onChangeSearchText={setSearchText}
        onChangeOrder={(order) => setFilter({ ...filter, order })}
      />
      <FeedFilters filter={filter} onChange={setFilter} />
      {query.length > maxQueryLength ? (
        <ScreenColumn>
          <Notice message={t('search.tooLong', { maxLength: maxQueryLength })} />
        </ScreenColumn>
      ) : (
        <QueryContent query={feedQuery}>
          {(feed) =>
            feed.items.length > 0 ? (
              <FeedList feed={feed} onEndReached={canLoadNextPage ? loadNextPage : null} />
            ) : (
              <NoMatchesState hasQuery={feed.request.query !== ''} onClear={clearFilters} />
            )
          }
        </QueryContent>
      )}
    </Screen>
  );
}
