import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/forms/FieldError';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMediaSource } from '@/hooks/useMediaSource';
import { useServices } from '@/services';

import { formatClipTime } from './describeReminder';
import { usePlayback } from './usePlayback';

export function ClipPlayer({ url, durationSec }: { url: string; durationSec: number }) {
  const { t } = useTranslation();
  const { audio } = useServices();
  const source = useMediaSource(url);
  const { isPlaying, positionSec, hasFailed, togglePlayback } = usePlayback();
  if (!source) return null;
  return (
    <>
      <Row gap="md">
        <IconButton
          variant="tinted"
          icon={isPlaying ? 'stop' : 'play-arrow'}
          accessibilityLabel={t(isPlaying ? 'reminders.stopPlaying' : 'reminders.play')}
          onPress={() => togglePlayback((listener) => audio.playClip(source, listener))}
        />
        <Column grow>
          <ProgressBar
            fraction={durationSec > 0 ? Math.min(1, positionSec / durationSec) : 0}
            accessibilityLabel={t('reminders.playback')}
          />
        </Column>
        <Text variant="label">{formatClipTime(durationSec)}</Text>
      </Row>
      {hasFailed && <FieldError message={t('reminders.playFailed')} />}
    </>
  );
}
