import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PhoneResponse } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useNow } from '@/hooks/useNow';
import { PermissionBanner } from '@/screens/common/PermissionBanner';
import { useServices } from '@/services';
import type { LocalMedia, StreamHandle } from '@/services/videoCalling';
import { callColors } from '@/styles/callColors';
import { radius, spacing } from '@/styles/metrics';
import type { ActiveCallState } from '@/videoCalls/callState';

import { CallControl } from './CallControl';
import { CallLayout } from './CallLayout';
import { CallText } from './CallText';
import { formatElapsedTime } from './formatElapsedTime';
import { RingingHalo } from './RingingHalo';
import { useCallControls } from './useCallControls';

interface ActiveCallViewProps {
  phone: PhoneResponse;
  state: ActiveCallState;
  localMedia: LocalMedia | null;
  remoteStream: StreamHandle | null;
  onHangUp: () => void;
}

export function ActiveCallView({
  phone,
  state,
  localMedia,
  remoteStream,
  onHangUp,
}: ActiveCallViewProps) {
  const { t } = useTranslation();
  const { VideoView } = useServices().videoCalling;
  const controls = useCallControls(localMedia);
  const isShortScreen = useIsShortScreen();
  const name = phone.seniorName;
  const hasConnected = 'connectedAt' in state;
  const statusText = t(`video.status.${state.status}`);
  useAnnouncement(statusText);

  return (
    <>
      {hasConnected && remoteStream && (
        <VideoView stream={remoteStream} label={t('video.remoteVideo', { name })} />
      )}
      <CallLayout
        hasScrims={hasConnected}
        header={hasConnected && <CallHeader name={name} connectedAt={state.connectedAt} />}
        controls={
          <>
            <CallControl
              icon={controls.isMuted ? 'mic-off' : 'mic'}
              label={t('video.mute')}
              isOn={controls.isMuted}
              disabled={!localMedia}
              onPress={controls.toggleMute}
            />
            <CallControl
              icon={controls.isSpeakerOn ? 'volume-up' : 'volume-mute'}
              label={t('video.speaker')}
              isOn={controls.isSpeakerOn}
              disabled={!localMedia}
              onPress={controls.toggleSpeaker}
            />
            <CallControl
              icon="flip-camera-ios"
              label={t('video.flip')}
              disabled={!localMedia?.hasVideo}
              onPress={controls.flipCamera}
            />
            <CallControl
              icon="call-end"
              tone="danger"
              label={t('video.hangUp')}
              onPress={onHangUp}
            />
          </>
        }
      >
        {localMedia && !hasConnected && <PermissionBanner name="camera" />}
        <Column align="center" justify="center" gap="xs" style={styles.stage}>
          {!hasConnected && (
            <>
              <RingingHalo isRinging={state.status === 'ringing'}>
                <Avatar name={name} photoUrl={phone.photoUrl} size={isShortScreen ? 96 : 156} />
              </RingingHalo>
              <CallText
                role="heading"
                numberOfLines={2}
                variant={isShortScreen ? 'figure' : 'page'}
              >
                {name}
              </CallText>
              <CallText color="textMuted">{statusText}</CallText>
            </>
          )}
          {state.status === 'reconnecting' && (
            <Column gap="sm" style={styles.notice}>
              <ActivityIndicator aria-hidden color={callColors.text} />
              <CallText variant="label">{statusText}</CallText>
            </Column>
          )}
          {localMedia?.hasVideo && (
            <View style={[styles.selfView, { width: isShortScreen ? 72 : 100 }]}>
              <VideoView
                isSelfView
                isMirrored={controls.isFrontCamera}
                stream={localMedia.stream}
                label={t('video.selfView')}
              />
            </View>
          )}
        </Column>
        {controls.isMuted && (
          <View style={styles.notice}>
            <CallText variant="detailBold">{t('video.mutedNotice', { name })}</CallText>
          </View>
        )}
      </CallLayout>
    </>
  );
}

function CallHeader({ name, connectedAt }: { name: string; connectedAt: number }) {
  const now = useNow(1_000);
  return (
    <>
      <CallText role="heading" variant="title" numberOfLines={1}>
        {name}
      </CallText>
      <CallText role="timer" style={styles.timer}>
        {formatElapsedTime(connectedAt, now)}
      </CallText>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  timer: { fontVariant: ['tabular-nums'] },
  notice: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: callColors.scrim,
  },
  selfView: {
    position: 'absolute',
    top: 0,
    right: 0,
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: callColors.selfViewBorder,
  },
});
