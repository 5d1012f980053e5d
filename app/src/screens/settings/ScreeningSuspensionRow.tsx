import { useTranslation } from 'react-i18next';

import type { RowContentProps } from '@/components/ListRow';
import { SwitchRow } from '@/components/Switch';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useSetScreeningSuspended } from '@/queries/settings';

import { useDeadlineText } from './useDeadlineText';

interface ScreeningSuspensionRowProps extends RowContentProps {
  deadline: string | null;
}

export function ScreeningSuspensionRow({ deadline, ...content }: ScreeningSuspensionRowProps) {
  const { t } = useTranslation();
  const setSuspended = useSetScreeningSuspended(useCurrentPhone().id);
  const time = useDeadlineText(deadline);
  const isSuspended = time !== null;
  return (
    <SwitchRow
      {...content}
      detail={
        isSuspended ? t('settings.suspension.active', { time }) : t('settings.suspension.inactive')
      }
      value={setSuspended.isPending ? setSuspended.variables : isSuspended}
      disabled={setSuspended.isPending}
      requiresConnection
      onChange={setSuspended.mutate}
    />
  );
}
