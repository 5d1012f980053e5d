import { useTranslation } from 'react-i18next';

import type { ReminderResponse } from '@/api/types';
import { Switch } from '@/components/Switch';
import { showToast } from '@/components/Toast';
import { useSetReminderActive } from '@/queries/reminders';
import { formatFullDate } from '@/utils/formatTime';
import { parseWallClock } from '@/utils/wallClock';

export function ReminderSwitch({ reminder }: { reminder: ReminderResponse }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useSetReminderActive(reminder, (date) =>
    showToast(t('reminders.rescheduled', { date: formatFullDate(parseWallClock(date)) }), 'info'),
  );
  return (
    <Switch
      accessibilityLabel={reminder.text}
      value={isPending ? variables : reminder.active}
      requiresConnection
      onChange={(active) => {
        // A second request would carry the version that the first is replacing.
        if (!isPending) mutate(active);
      }}
    />
  );
}
