import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useCurrentPhone } from '@/providers/PhoneScope';
import { useMapAssets } from '@/queries/maps';
import { useServices } from '@/services';
import type { MapHandle } from '@/services/maps';
import { useSessionStore } from '@/stores/session';
import { useTheme } from '@/styles/theme';
import type { Circle, Coordinates } from '@/utils/geo';

import { getFix } from '../fix';
import { buildMapStyle, fitCamera, getCameraLimits, type Basemap } from './basemap';
import { MapAttribution } from './MapAttribution';
import { MapControls } from './MapControls';
import { MapUnavailable } from './MapUnavailable';
import { buildOverlay, type NamedCircle } from './overlay';
import { SeniorMarker } from './SeniorMarker';

const CAMERA_ANIMATION_MS = 300;

interface PhoneMapProps {
  /** Undefined while it is being chosen. */
  basemap: Basemap | undefined;
  /** The area to keep in view; null for the whole world. */
  focus: Circle | null;
  /** The shorter side of the visible map, in pixels. */
  viewportSize: number;
  geofences?: NamedCircle[];
  isInteractive?: boolean;
  /** The edges of the map that other views cover. */
  insets?: { top: number; bottom: number };
  onPress?: (coordinates: Coordinates) => void;
  style: StyleProp<ViewStyle>;
}

/** A map with the current phone's marker and accuracy circle, and the basemap's attribution. */
export function PhoneMap({ basemap, style, ...contentProps }: PhoneMapProps) {
  const { colors } = useTheme();
  return (
    <View style={[{ backgroundColor: colors.neutralTint }, style]}>
      {basemap && <MapContent {...contentProps} basemap={basemap} />}
    </View>
  );
}

function MapContent({
  basemap,
  focus,
  viewportSize,
  geofences,
  isInteractive = false,
  insets = { top: 0, bottom: 0 },
  onPress,
}: Omit<PhoneMapProps, 'style'> & { basemap: Basemap }) {
  const { t } = useTranslation();
  const { apiUrl, maps } = useServices();
  const { colors, scheme } = useTheme();
  const phone = useCurrentPhone();
  const token = useSessionStore((state) => state.session?.token);
  const isMotionReduced = useReducedMotion();
  const { data: assets, isError: hasAssetError } = useMapAssets();
  const mapRef = useRef<MapHandle>(null);
  const [hasRenderError, setHasRenderError] = useState(false);
  // A new overlay makes the renderer draw a frame.
  const overlay = useMemo(
    () => buildOverlay(getFix(phone), geofences ?? [], colors),
    [phone, geofences, colors],
  );

  if (hasAssetError || hasRenderError) return <MapUnavailable />;
  if (!assets || !token) return null;

  const fix = getFix(phone);
  const archiveUrl =
    basemap.kind === 'streets' ? apiUrl + basemap.archive.url : assets.worldArchiveUrl;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('location.map.label')}
        style={[StyleSheet.absoluteFill, !isInteractive && { pointerEvents: 'none' }]}
      >
        <maps.MapView
          key={`${scheme} ${archiveUrl}`}
          ref={mapRef}
          mapStyle={buildMapStyle(scheme, archiveUrl, assets.glyphsUrl)}
          limits={getCameraLimits(basemap)}
          isInteractive={isInteractive}
          authorization={{ urlPrefix: `${apiUrl}/maps/`, token }}
          camera={fitCamera(basemap, focus, viewportSize)}
          animationMs={isInteractive && !isMotionReduced ? CAMERA_ANIMATION_MS : 0}
          overlay={overlay}
          marker={fix && { lat: fix.lat, lng: fix.lng, element: <SeniorMarker phone={phone} /> }}
          onPress={onPress}
          onError={() => setHasRenderError(true)}
        />
      </View>
      {isInteractive && <MapControls mapRef={mapRef} topInset={insets.top} />}
      <MapAttribution kind={basemap.kind} isLink={isInteractive} bottomInset={insets.bottom} />
    </>
  );
}
