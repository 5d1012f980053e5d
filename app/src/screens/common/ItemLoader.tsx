import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

interface ItemLoaderProps<Item> {
  title: string;
  query: UseQueryResult;
  /** The item to edit, selected from the data of `query`. */
  item: Item | undefined;
  children: (item: Item) => ReactNode;
}

/** Mounts an item's form once it is loaded, and keeps what was typed if it is deleted meanwhile. */
export function ItemLoader<Item>({ title, query, item, children }: ItemLoaderProps<Item>) {
  const { t } = useTranslation();
  const [lastItem, setLastItem] = useState(item);
  if (item !== undefined && item !== lastItem) setLastItem(item);

  if (lastItem !== undefined) return children(lastItem);
  return (
    <Screen title={title} query={query}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="search-off"
            title={t('common.notFound')}
            message={t('errors.notFound')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
