import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { TabHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { OptionSheet } from '@/components/option-sheet';
import { ScreenColumn } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { spacing } from '@/constants/layout';
import { feedOrders } from '@/data/feed/feed-record';
import type { FeedFilter } from '@/data/feed/feed-record';
import { useBackHandler } from '@/hooks/use-back-handler';

interface NotesHeaderProps {
  /** Null while the search field is closed. */
  searchText: string | null;
  order: FeedFilter['order'];
  onChangeSearchText: (searchText: string | null) => void;
  onChangeOrder: (order: FeedFilter['order']) => void;
}

const orderIcons = { newest: 'clock', canonical: 'book-open' } as const;

export function NotesHeader({
  searchText,
  order,
  onChangeSearchText,
  onChangeOrder,
}: NotesHeaderProps): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  const isFocused = useIsFocused();
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);

  const closeSearch = (): void => onChangeSearchText(null);
  useBackHandler(closeSearch, isFocused && searchText !== null);

  if (searchText !== null) {
    return (
      <ScreenColumn style={styles.search}>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          query={searchText}
          style={styles.searchField}
          onChangeQuery={onChangeSearchText}
        />
        <Button
          variant="plain"
          label={t('common:actions.cancel')}
          style={styles.cancel}
          onPress={closeSearch}
        />
      </ScreenColumn>
    );
  }

  return (
    <TabHeader title={t('common:tabs.notes')}>
      <IconButton icon="search" label={t('search.open')} onPress={() => onChangeSearchText('')} />
      <IconButton
        icon="sliders"
        label={t('order.title')}
        style={styles.lastAction}
        onPress={() => setIsOrderSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isOrderSheetOpen}
        title={t('order.title')}
        options={feedOrders.map((value) => ({
          value,
          icon: orderIcons[value],
          title: t(`order.${value}`),
          description: t(`order.${value}Description`),
        }))}
        selectedValue={order}
        onSelect={onChangeOrder}
        onClose={() => setIsOrderSheetOpen(false)}
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  search: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  searchField: { flex: 1 },
  cancel: { paddingHorizontal: spacing.md, marginRight: -spacing.md },
  lastAction: { marginRight: -spacing.md },
});
