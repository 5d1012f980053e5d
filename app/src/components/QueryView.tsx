import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/localization/errorMessages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    errorUpdateCount: number;
    isFetching: boolean;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows data whenever there is some, even stale; otherwise the error or a skeleton. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  // `error` is null again during each retry; the count keeps the skeleton from flashing back.
  if (query.errorUpdateCount === 0) return skeleton;
  return (
    <EmptyState
      icon="cloud-off"
      title={t('common.loadFailed')}
      message={query.error ? describeError(query.error) : t('common.retrying')}
    >
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="outlined"
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}
