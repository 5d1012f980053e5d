import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { usePhoneSummary } from '@/queries/phones';
import { useIsPhoneOnline } from '@/screens/common/usePhonePresence';
import { spacing } from '@/styles/metrics';

import { TILES } from './tiles';

// The grid falls back to one column where two would squeeze the titles.
const TILE_PADDING_WIDTH = 16;
const TILE_ICON_WIDTH = 52;
const TILE_TEXT_WIDTH = 88;

export function TileGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const phone = useCurrentPhone();
  const isPhoneOnline = useIsPhoneOnline(phone);
  const summary = usePhoneSummary(phone.id).data;
  const isIconAbove = useIsNarrowScreen();
  const flexBasis =
    TILE_PADDING_WIDTH + (isIconAbove ? 0 : TILE_ICON_WIDTH) + TILE_TEXT_WIDTH * fontScale;

  return (
    <Row wrap gap="md" align="stretch">
      {TILES.map(({ key, screen, icon, tone, getDetail }) => (
        <Card
          key={key}
          isEdgeToEdge
          style={[styles.tile, { flexBasis }]}
          onPress={() => navigation.navigate(screen, { phoneId: phone.id })}
        >
          {isIconAbove && (
            <Row style={styles.iconAbove}>
              <IconBox icon={icon} tone={tone} />
            </Row>
          )}
          <RowContent
            leading={!isIconAbove && <IconBox icon={icon} tone={tone} />}
            title={t(`dashboard.tiles.${key}`)}
            detail={summary && getDetail({ ...summary, phone, isPhoneOnline })}
          />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  iconAbove: { paddingTop: spacing.md },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
