import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { SettingsResponse } from '@/api/types';
import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { ItemLoader } from '@/screens/common/ItemLoader';

import { describeRejectedCallMessage } from './summaries';

const SUGGESTION_KEYS = ['general', 'night', 'repeated'] as const;

export function RejectedCallMessageScreen() {
  const { t } = useTranslation();
  const settingsQuery = useSettings(useCurrentPhone().id);
  return (
    <ItemLoader
      title={t('settings.labels.rejectedCallMessage')}
      query={settingsQuery}
      item={settingsQuery.data}
    >
      {(settings) => <RejectedCallMessageForm settings={settings} />}
    </ItemLoader>
  );
}

function RejectedCallMessageForm({ settings }: { settings: SettingsResponse }) {
  const { t } = useTranslation();
  const { id: phoneId, seniorName: name } = useCurrentPhone();
  const updateSettings = useUpdateSettings(phoneId, { hasInlineErrors: true });
  const form = useApiForm(settings, (values) =>
    updateSettings.mutateAsync({
      base: values,
      changes: { rejectedCallMessage: values.rejectedCallMessage },
    }),
  );
  const { control, setValue } = form.methods;
  const suggestions = SUGGESTION_KEYS.map((key) => t(`settings.rejectedCall.suggestions.${key}`));

  return (
    <FormScreen
      title={t('settings.labels.rejectedCallMessage')}
      subtitle={name}
      form={form}
      submitLabel={t('common.save')}
    >
      <Text color="textMuted">{t('settings.rejectedCall.introduction', { name })}</Text>
      <TextField
        control={control}
        name="rejectedCallMessage"
        label={t('settings.rejectedCall.label')}
        hint={t('settings.rejectedCall.hint')}
        multiline
      />
      {hasErrorCode(updateSettings.error, 'versionConflict') && (
        <Banner
          tone="info"
          icon="info"
          title={t('settings.rejectedCall.storedMessage')}
          message={describeRejectedCallMessage(settings)}
        />
      )}
      <ListGroup title={t('settings.rejectedCall.suggestionsTitle')}>
        {suggestions.map((text) => (
          <ListRow
            key={text}
            title={text}
            trailing={<Icon name="north-west" color="primary" />}
            onPress={() =>
              setValue('rejectedCallMessage', text, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}
