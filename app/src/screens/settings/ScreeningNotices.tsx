import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useSetScreeningSuspended } from '@/queries/settings';

import { useDeadlineText } from './useDeadlineText';

/** Says why, and until when, calls bypass call screening. */
export function ScreeningNotices() {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const setSuspended = useSetScreeningSuspended(phone.id);
  const callbackEnd = useDeadlineText(phone.emergencyCallbackUntil);
  const suspensionEnd = useDeadlineText(phone.screeningSuspendedUntil);
  return (
    <>
      {callbackEnd !== null && (
        <Banner
          tone="info"
          icon="phone-callback"
          title={t('settings.emergencyCallback.title')}
          message={t('settings.emergencyCallback.message', { time: callbackEnd })}
        />
      )}
      {suspensionEnd !== null && (
        <Banner
          tone="info"
          icon="lock-open"
          title={t('settings.suspension.title')}
          message={t('settings.suspension.active', { time: suspensionEnd })}
          action={{
            label: t('settings.suspension.stop'),
            onPress: () => setSuspended.mutate(false),
            isLoading: setSuspended.isPending,
            requiresConnection: true,
          }}
        />
      )}
    </>
  );
}
