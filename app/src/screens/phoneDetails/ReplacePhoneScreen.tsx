import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/forms/FormScreen';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/hooks/useApiForm';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useReplaceDevice } from '@/queries/phones';
import { PairingCodeField } from '@/screens/pairing/PairingCodeField';
import { spacing } from '@/styles/metrics';

export function ReplacePhoneScreen() {
  const { t } = useTranslation();
  const { id: phoneId, seniorName } = useCurrentPhone();
  const replaceDevice = useReplaceDevice(phoneId);
  const form = useApiForm({ code: '' }, async ({ code }) => {
    await replaceDevice.mutateAsync(code);
    showToast(t('phoneDetails.replace.done', { seniorName }));
  });

  return (
    <FormScreen
      title={t('phoneDetails.replace.title')}
      subtitle={seniorName}
      gutter={spacing.xl}
      form={form}
      submitLabel={t('phoneDetails.replace.submit')}
    >
      <Banner
        isStatic
        tone="warning"
        icon="phonelink-erase"
        title={t('phoneDetails.replace.oldDevice')}
        message={t('phoneDetails.replace.oldDeviceDetail', { seniorName })}
      />
      <PairingCodeField
        control={form.methods.control}
        name="code"
        heading={t('phoneDetails.replace.heading')}
      />
      <ListRow
        icon="move-down"
        title={t('phoneDetails.replace.retainedData')}
        detail={t('phoneDetails.replace.retainedDataDetail')}
      />
    </FormScreen>
  );
}
