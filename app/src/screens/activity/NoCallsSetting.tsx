import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { Skeleton } from '@/components/Skeleton';
import { StepperRow } from '@/components/StepperRow';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useSettings, useUpdateSettings } from '@/queries/settings';

const MIN_DAY_COUNT = 1;
const MAX_DAY_COUNT = 14;

/** The server raises this alert, so the setting takes effect without waiting for the phone. */
export function NoCallsSetting() {
  const { t } = useTranslation();
  const phoneId = useCurrentPhone().id;
  const { data: settings, errorUpdateCount, refetch } = useSettings(phoneId);
  const updateSettings = useUpdateSettings(phoneId);

  if (!settings && errorUpdateCount === 0) return <Skeleton count={1} />;
  if (!settings) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off"
        title={t('activity.settingUnavailable')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <ListGroup>
      <StepperRow
        title={t('activity.noCallsSetting')}
        detail={t('activity.dayCount', { count: settings.noCallsDays })}
        value={settings.noCallsDays}
        min={MIN_DAY_COUNT}
        max={MAX_DAY_COUNT}
        requiresConnection
        onChange={(noCallsDays) =>
          updateSettings.mutate({ base: settings, changes: { noCallsDays } })
        }
      />
    </ListGroup>
  );
}
