import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';

import { getLocateResult, type Fix } from './fix';
import type { CommandRequestState } from './useCommandRequest';

const SLOW_ANSWER_MS = 5_000;

const APPEARANCES = {
  slow: { tone: 'neutral', icon: 'hourglass-top' },
  failed: { tone: 'danger', icon: 'error' },
  noNewerFix: { tone: 'warning', icon: 'location-disabled' },
  updated: { tone: 'primary', icon: 'check-circle' },
} as const;

/** What became of the latest "Request update". */
export function LocateStatus({ request, fix }: { request: CommandRequestState; fix: Fix | null }) {
  const { isPending, completedCommand: command } = request;
  const isSlow = useDelayedFlag(isPending, SLOW_ANSWER_MS);

  if (isSlow) return <StatusBanner status="slow" />;
  return command ? <StatusBanner status={getLocateResult(command, fix)} /> : null;
}

function StatusBanner({ status }: { status: keyof typeof APPEARANCES }) {
  const { t } = useTranslation();
  return (
    <Banner
      {...APPEARANCES[status]}
      title={t(`location.locate.${status}.title`)}
      message={status === 'updated' ? undefined : t(`location.locate.${status}.message`)}
    />
  );
}
