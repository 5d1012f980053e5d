import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

import type { LngLat } from '@/utils/geo';

import type { MapViewProps } from '../maps';
import { authorizeMapRequests } from './nativeMapSession';

export function NativeMapView({
  ref,
  mapStyle,
  limits,
  isInteractive,
  authorization: { urlPrefix, token },
  camera,
  animationMs,
  overlay,
  marker,
  onPress,
  onError,
}: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const center: LngLat = [camera.lng, camera.lat];
  const viewState = { center, zoom: camera.zoom };
  const animation = { duration: animationMs, easing: 'ease' } as const;

  // `Map` creates its native view after the first layout, so this precedes every request.
  useLayoutEffect(() => authorizeMapRequests({ urlPrefix, token }), [urlPrefix, token]);

  useImperativeHandle(ref, () => ({
    resetCamera: () => cameraRef.current?.easeTo({ ...viewState, ...animation }),
    zoomBy(zoomDelta) {
      void mapRef.current
        ?.getZoom()
        .then((zoom) => cameraRef.current?.zoomTo(zoom + zoomDelta, animation));
    },
  }));

  return (
    <Map
      ref={mapRef}
      mapStyle={mapStyle}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lng: lngLat[0], lat: lngLat[1] })}
      onDidFailLoadingMap={onError}
    >
      {/* Props, because Android drops a camera method call made before the map is ready. */}
      <Camera
        ref={cameraRef}
        initialViewState={viewState}
        {...viewState}
        {...animation}
        {...limits}
      />
      <GeoJSONSource id={overlay.sourceId} data={overlay.data}>
        {overlay.layers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {marker && <Marker lngLat={[marker.lng, marker.lat]}>{marker.element}</Marker>}
    </Map>
  );
}
