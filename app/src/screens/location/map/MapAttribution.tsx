import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import type { Basemap } from './basemap';

const LICENSE_URLS = {
  streets: 'https://www.openstreetmap.org/copyright',
  world: 'https://creativecommons.org/licenses/by/4.0/',
};
// Larger text would cover the marker of the dashboard's map.
const MAX_FONT_SCALE = 1.3;

interface MapAttributionProps {
  kind: Basemap['kind'];
  /** False inside a card that is itself pressable. */
  isLink: boolean;
  bottomInset: number;
}

export function MapAttribution({ kind, isLink, bottomInset }: MapAttributionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const containerStyle = [styles.container, { bottom: bottomInset }];
  const credit = (
    <Text color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.credit}>
      {t(`location.map.attribution.${kind}`)}
    </Text>
  );

  function openLicense() {
    Linking.openURL(LICENSE_URLS[kind]).catch(() => showToast(t('errors.internalError'), 'error'));
  }

  if (!isLink) return <View style={containerStyle}>{credit}</View>;
  return (
    <Touchable role="link" onPress={openLicense} style={containerStyle}>
      {credit}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    right: 0,
    maxWidth: '100%',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
  credit: {
    fontSize: 11,
    lineHeight: 16,
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: radius.control / 2,
    backgroundColor: colors.surface,
  },
}));
