import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { RowContent } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { usePhoneSummary } from '@/queries/phones';
import { useIsPhoneOnline } from '@/screens/common/usePhonePresence';
import { spacing } from '@/styles/metrics';

import { TILES } from './tiles';

// The grid falls back to one column where two would squeeze the titles.
const TILE_CHROME_WIDTH = 68;
const TILE_TEXT_WIDTH = 88;

export function TileGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const phone = useCurrentPhone();
  const isPhoneOnline = useIsPhoneOnline(phone);
  const summary = usePhoneSummary(phone.id).data;
  const flexBasis = TILE_CHROME_WIDTH + TILE_TEXT_WIDTH * fontScale;

  return (
    <Row wrap gap="md" align="stretch">
      {TILES.map(({ key, screen, icon, tone, getDetail }) => (
        <Card
          key={key}
          isEdgeToEdge
          style={[styles.tile, { flexBasis }]}
          onPress={() => navigation.navigate(screen, { phoneId: phone.id })}
        >
          <RowContent
            icon={icon}
            tone={tone}
            title={t(`dashboard.tiles.${key}`)}
            detail={summary && getDetail({ ...summary, phone, isPhoneOnline })}
          />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
