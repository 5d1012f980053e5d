import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Maps, MapViewProps } from '@/services/maps';

/** Draws nothing. A test reads the props of the map that rendered last, and calls its handlers. */
export function createFakeMaps() {
  const handle = { resetCamera: jest.fn(), zoomBy: jest.fn() };
  const recordProps = jest.fn<void, [MapViewProps]>();

  function FakeMapView({ ref, ...props }: MapViewProps) {
    recordProps(props);
    useImperativeHandle(ref, () => handle);
    return <View testID="map" />;
  }

  function getMapProps(): MapViewProps {
    const [props] = recordProps.mock.lastCall ?? [];
    if (!props) throw new Error('no map has rendered');
    return props;
  }

  const maps = {
    clearTileCache: jest.fn(async () => undefined),
    loadAssets: jest.fn(async () => ({
      worldArchiveUrl: 'file:///world.pmtiles',
      glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
    })),
    MapView: FakeMapView,
  } satisfies Maps;
  return { ...maps, handle, getMapProps };
}
