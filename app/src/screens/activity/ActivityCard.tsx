import { useTranslation } from 'react-i18next';

import type { ActivityResponse } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDuration } from '@/utils/formatTime';
import { joinDetails } from '@/utils/text';

import { CallChart } from './CallChart';

export type Period = 'week' | 'month';

export function ActivityCard({ activity, period }: { activity: ActivityResponse; period: Period }) {
  const { t } = useTranslation();
  const totals = joinDetails(
    formatDuration(activity.totalDurationSec),
    t('activity.partnerCount', { count: activity.partnerCount }),
  );
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Column accessible>
          <Text variant="page">{t('activity.callCount', { count: activity.callCount })}</Text>
          <Text variant="detail" color="textMuted">
            {activity.callCount > 0 ? totals : t('activity.noCalls')}
          </Text>
        </Column>
        {/* A previous period without calls may predate the pairing, so it shows no trend. */}
        {activity.previousCallCount > 0 && (
          <Column>
            <TrendBadge
              difference={activity.callCount - activity.previousCallCount}
              period={period}
            />
          </Column>
        )}
      </Row>
      {activity.callCount > 0 && <CallChart days={activity.items} />}
    </Card>
  );
}

function TrendBadge({ difference, period }: { difference: number; period: Period }) {
  const { t } = useTranslation();
  const values = { difference: Math.abs(difference) };
  if (difference > 0) {
    return <Badge icon="trending-up" label={t(`activity.trend.${period}.up`, values)} />;
  }
  if (difference < 0) {
    return (
      <Badge
        tone="warning"
        icon="trending-down"
        label={t(`activity.trend.${period}.down`, values)}
      />
    );
  }
  return <Badge tone="neutral" icon="trending-flat" label={t(`activity.trend.${period}.same`)} />;
}
