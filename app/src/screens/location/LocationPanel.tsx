import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GeofenceResponse } from '@/api/types';
import { Button } from '@/components/Button';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { usePhones } from '@/queries/phones';
import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { getFix } from './fix';
import { FixSummary } from './FixSummary';
import { LocateStatus } from './LocateStatus';
import { BasemapNote } from './map/BasemapNote';
import type { FallbackReason } from './map/useBasemap';
import { ShareLocationButton } from './ShareLocationButton';
import { useCommandRequest } from './useCommandRequest';

interface LocationPanelProps {
  geofences: GeofenceResponse[] | undefined;
  fallbackReason: FallbackReason | undefined;
}

export function LocationPanel({ geofences, fallbackReason }: LocationPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const phone = useCurrentPhone();
  const phonesQuery = usePhones();
  const locateRequest = useCommandRequest(phone.id, 'locate');
  const fix = getFix(phone);
  const geofenceNames = geofences?.map(({ name }) => name).join(', ');

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar>
        <Column style={styles.summary}>
          <FixSummary fix={fix} />
        </Column>
        <ConnectionBanner query={phonesQuery} />
        <Column gap="md" style={styles.section}>
          <LocateStatus request={locateRequest} fix={fix} />
          {fallbackReason && <BasemapNote reason={fallbackReason} />}
          <View>
            <Divider />
            <ListRow
              icon="home"
              title={t('geofences.title')}
              detail={geofences?.length === 0 ? t('location.noGeofences') : geofenceNames}
              onPress={() => navigation.navigate('Geofences', { phoneId: phone.id })}
            />
          </View>
        </Column>
      </ScrollView>
      <Row gap="md" style={styles.actions}>
        <Column grow>
          <Button
            icon="refresh"
            label={t(locateRequest.isPending ? 'location.locate.pending' : 'location.locate.send')}
            isLoading={locateRequest.isPending}
            requiresConnection
            onPress={locateRequest.sendCommand}
          />
        </Column>
        {fix && <ShareLocationButton fix={fix} />}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: '58%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
