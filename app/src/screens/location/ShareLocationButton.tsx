import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Share } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { formatCoordinates, type Coordinates } from '@/utils/geo';
import { joinDetails } from '@/utils/text';

import { describeAccuracy, formatFixTime } from './describeLocation';
import type { Fix } from './fix';

const SHARE_ICON = Platform.OS === 'ios' ? 'ios-share' : 'share';

export function ShareLocationButton({ fix }: { fix: Fix }) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function openMapApp() {
    Linking.openURL(buildMapAppUrl(fix)).then(closeSheet, () =>
      showToast(t('location.share.openFailed'), 'error'),
    );
  }

  function shareCoordinates() {
    const message = t('location.share.message', {
      name: phone.seniorName,
      coordinates: formatCoordinates(fix),
      details: joinDetails(
        formatFixTime(fix, phone.utcOffsetMin, Date.now()),
        describeAccuracy(fix),
      ),
    });
    // The sheet closes afterwards, because iOS cannot present over a modal that is closing.
    Share.share({ message }).then(closeSheet, () =>
      showToast(t('location.share.sendFailed'), 'error'),
    );
  }

  return (
    <>
      <IconButton
        variant="outlined"
        icon={SHARE_ICON}
        accessibilityLabel={t('location.share.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('location.share.title')} onClose={closeSheet}>
        <ListGroup>
          <ListRow
            icon="map"
            title={t('location.share.open')}
            detail={t('location.share.openDetail')}
            onPress={openMapApp}
          />
          <ListRow
            icon={SHARE_ICON}
            title={t('location.share.send')}
            detail={formatCoordinates(fix)}
            onPress={shareCoordinates}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}

/** The pin is labelled with its coordinates, so that the map's vendor gets no name. */
function buildMapAppUrl(coordinates: Coordinates): string {
  const position = formatCoordinates(coordinates).replace(' ', '');
  return Platform.OS === 'ios'
    ? `maps://?ll=${position}&q=${position}`
    : `geo:${position}?q=${position}`;
}
