import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CaregiverPhone } from '@/api/types';
import { HandsetFrame } from '@/components/HandsetFrame';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/styles/metrics';
import { HANDSET_SIZE } from '@/styles/seniorTheme';
import { formatDayAndTime } from '@/utils/formatTime';
import { parseWallClock, toWallClock } from '@/utils/wallClock';

import { SeniorHomeScreen } from './SeniorHomeScreen';
import { usePreviewQuery } from './usePreviewQuery';

/** The height of the sheet's title, captions and margins. */
const SHEET_CHROME_HEIGHT = 190;
const MIN_SCALE = 0.55;
const MAX_SCALE = 0.85;

export function PhonePreview({ phone }: { phone: CaregiverPhone }) {
  const { t } = useTranslation();
  const previewQuery = usePreviewQuery(phone.id);
  const clock = toWallClock(useNow(), phone.utcOffsetMin);
  const skeleton = (
    <ScaledHandset>
      <Column grow justify="center" style={{ padding: spacing.md }}>
        <Skeleton shape="grid" count={6} />
      </Column>
    </ScaledHandset>
  );

  return (
    <QueryView query={previewQuery} skeleton={skeleton}>
      {({ contacts, settings, nextNote, isSynced }) => (
        <Column align="center" gap="md">
          <ScaledHandset>
            <SeniorHomeScreen
              contacts={contacts}
              note={nextNote?.text}
              displaySettings={settings}
              featuresOff={settings.featuresOff}
              clock={clock}
              battery={phone}
              // Only the phone knows which missed calls the senior has yet to see.
              missedCallCount={0}
            />
          </ScaledHandset>
          <Column>
            {nextNote && !settings.featuresOff.includes('reminders') && (
              <Text variant="detail" color="textMuted" isCentered>
                {t('preview.nextNote', {
                  time: formatDayAndTime(parseWallClock(nextNote.occurrenceAt), clock),
                })}
              </Text>
            )}
            {!isSynced && (
              <Text variant="detail" color="warning" isCentered>
                {t('preview.notSynced')}
              </Text>
            )}
          </Column>
        </Column>
      )}
    </QueryView>
  );
}

/** Lays `children` out at the managed phone's size, then shrinks the result to fit the sheet. */
function ScaledHandset({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const heightScale =
    (height - insets.top - insets.bottom - SHEET_CHROME_HEIGHT) / HANDSET_SIZE.height;
  const widthScale = (width - 2 * spacing.lg) / HANDSET_SIZE.width;
  const scale = Math.max(MIN_SCALE, Math.min(heightScale, widthScale, MAX_SCALE));
  return (
    <Column
      align="center"
      justify="center"
      style={{
        alignSelf: 'center',
        width: HANDSET_SIZE.width * scale,
        height: HANDSET_SIZE.height * scale,
      }}
    >
      <HandsetFrame style={[HANDSET_SIZE, { transform: [{ scale }] }]}>{children}</HandsetFrame>
    </Column>
  );
}
