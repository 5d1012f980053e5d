import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Banner } from './Banner';
import type { ScreenQuery } from './ConnectionBanner';
import { ListGroupItem, SectionTitle } from './ListGroup';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';
import { useScrollProps } from './useScrollProps';

interface PagedSectionListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** What pull to refresh reloads, if that is more than `query`. */
  refreshQuery?: ScreenQuery;
  /** Consecutive items with the same title form one section. */
  getSectionTitle: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState: ReactNode;
}

/** A virtualized log that loads its next page as the end comes into view. */
export function PagedSectionList<Item extends { id: string }>({
  query,
  refreshQuery = query,
  getSectionTitle,
  renderRow,
  header,
  emptyState,
}: PagedSectionListProps<Item>) {
  const scrollProps = useScrollProps({ query: refreshQuery, gap: 0 });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <SectionList
      {...scrollProps}
      sections={groupIntoSections(query.data ?? [], getSectionTitle)}
      keyExtractor={(item) => item.id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      renderSectionHeader={({ section }) => <SectionTitle title={section.title} />}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Skeleton count={2} />;
  if (!query.hasNextPage || !query.isError) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-off"
      title={t('common.loadFailed')}
      action={{ label: t('common.retry'), onPress: () => void query.fetchNextPage() }}
    />
  );
}

function groupIntoSections<Item>(items: Item[], getTitle: (item: Item) => string) {
  const sections: { title: string; data: Item[] }[] = [];
  for (const item of items) {
    const title = getTitle(item);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(item);
    else sections.push({ title, data: [item] });
  }
  return sections;
}
