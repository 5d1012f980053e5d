import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CallResponse } from '@/api/types';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useCurrentPhone } from '@/providers/PhoneScope';

import { getDecidingSetting } from './corrections';

/** Opens the setting that decided the call's outcome. */
export function SettingLink({ call, onNavigate }: { call: CallResponse; onNavigate: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phoneId = useCurrentPhone().id;
  const field = getDecidingSetting(call);
  if (!field && call.outcome !== 'emergency') return null;

  function openSetting() {
    onNavigate();
    if (field) navigation.navigate('Settings', { phoneId, field });
    else navigation.navigate('Emergency', { phoneId });
  }

  return (
    <ListGroup>
      <ListRow
        icon="tune"
        tone="neutral"
        title={t(field ? 'calls.openSetting' : 'calls.openEmergency')}
        detail={t('calls.openSettingDetail')}
        onPress={openSetting}
      />
    </ListGroup>
  );
}
