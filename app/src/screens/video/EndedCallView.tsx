import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhoneResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useNow } from '@/hooks/useNow';
import { isCaregiverPhone } from '@/queries/phoneCache';
import { CallButton } from '@/screens/common/CallButton';
import { PermissionBanner } from '@/screens/common/PermissionBanner';
import { callColors, callControlColors } from '@/styles/callColors';
import { radius, sizes, spacing } from '@/styles/metrics';
import type { EndedCallState, EndReason } from '@/videoCalls/callState';

import { CallControl } from './CallControl';
import { CallLayout } from './CallLayout';
import { CallText } from './CallText';
import { describeCallEnd, END_REASON_ICONS } from './describeCallEnd';

/** These do not affect a cellular call, so the screen offers one. */
const CELLULAR_FALLBACK_REASONS: EndReason[] = [
  'offline',
  'appOffline',
  'connectionLost',
  'rateLimited',
  'failed',
];

interface EndedCallViewProps {
  phone: PhoneResponse;
  state: EndedCallState;
  onClose: () => void;
  onRetry: () => void;
}

export function EndedCallView({ phone, state, onClose, onRetry }: EndedCallViewProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isShortScreen = useIsShortScreen();
  const { reason } = state;
  const title = t(`video.end.${reason}.title`);
  const retryLabel = t(reason === 'quietHoursUnconfirmed' ? 'video.callAnyway' : 'video.callAgain');
  const retryTone = reason === 'rateLimited' ? 'neutral' : 'primary';
  useAnnouncement(title);

  return (
    <CallLayout
      controls={
        // Close is on the side of Hang up, so that a double tap does not place a new call.
        <>
          <CallControl icon="videocam" tone={retryTone} label={retryLabel} onPress={onRetry} />
          <CallControl icon="close" label={t('common.close')} onPress={onClose} />
        </>
      }
    >
      {reason === 'microphoneDenied' && <PermissionBanner name="microphone" />}
      <Column align="center" justify="center" gap="xl" style={styles.stage}>
        <View style={styles.avatar}>
          <Avatar
            name={phone.seniorName}
            photoUrl={phone.photoUrl}
            size={isShortScreen ? 96 : 156}
          />
          <Column align="center" justify="center" style={styles.reasonBadge}>
            <MaterialIcons
              aria-hidden
              name={END_REASON_ICONS[reason]}
              size={22}
              color={callControlColors.selected.icon}
            />
          </Column>
        </View>
        <Column gap="sm" style={styles.explanation}>
          <CallText role="heading" variant={isShortScreen ? 'figure' : 'page'}>
            {title}
          </CallText>
          <CallText color="textMuted">{describeCallEnd(state, phone, now)}</CallText>
        </Column>
        <CaregiverAction phone={phone} reason={reason} />
      </Column>
    </CallLayout>
  );
}

function CaregiverAction({ phone, reason }: { phone: PhoneResponse; reason: EndReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSettings() {
    const params = { phoneId: phone.id, field: 'featuresOff' };
    navigation.dispatch(StackActions.replace('Settings', params));
  }

  if (!isCaregiverPhone(phone)) return null;
  if (reason === 'featureOff') {
    return <Button icon="settings" label={t('video.openSettings')} onPress={openSettings} />;
  }
  if (!phone.number || !CELLULAR_FALLBACK_REASONS.includes(reason)) return null;
  return <CallButton phone={phone} />;
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, paddingHorizontal: spacing.sm },
  avatar: { borderWidth: 2, borderRadius: radius.pill, borderColor: callColors.avatarBorder },
  explanation: { alignSelf: 'stretch' },
  reasonBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: sizes.iconBox,
    height: sizes.iconBox,
    borderRadius: radius.pill,
    backgroundColor: callControlColors.selected.background,
  },
});
