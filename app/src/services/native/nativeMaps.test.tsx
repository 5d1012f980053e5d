import {
  Camera,
  Map,
  OfflineManager,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setSession } from '@/stores/session';

import type { MapViewProps } from '../maps';
import { nativeMaps } from './nativeMaps';

let mockContentsByUri: Record<string, 'empty' | 'copied'> = {};

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Marker: 'Marker',
  OfflineManager: { resetDatabase: jest.fn() },
  TransformRequestManager: { addHeader: jest.fn(() => 'id'), removeHeader: jest.fn() },
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///asset' }) }) },
}));
jest.mock('expo-file-system', () => {
  class Directory {
    readonly uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    create() {}
  }
  class File extends Directory {
    create() {
      mockContentsByUri[this.uri] = 'empty';
    }
    async copy(destination: { uri: string }) {
      mockContentsByUri[destination.uri] = 'copied';
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => {
  jest.clearAllMocks();
  setSession({ token: 'token', accountId: 'account' });
  mockContentsByUri = {};
});

function renderMap(overrides: Partial<MapViewProps> = {}) {
  render(
    <nativeMaps.MapView
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      limits={{ minZoom: 0, maxZoom: 9 }}
      isInteractive
      authorization={{ urlPrefix: 'https://api.test/maps/', token: 'token' }}
      camera={{ lat: 60, lng: 25, zoom: 8 }}
      animationMs={0}
      overlay={{
        sourceId: 'overlay',
        data: { type: 'FeatureCollection', features: [] },
        layers: [],
      }}
      marker={null}
      onError={jest.fn()}
      {...overrides}
    />,
  );
}

function getAddedHeader() {
  return jest.mocked(TransformRequestManager.addHeader).mock.lastCall?.[0];
}

test('the bundled files are addressed as local files', async () => {
  expect(await nativeMaps.loadAssets()).toEqual({
    worldArchiveUrl: 'file:///asset',
    glyphsUrl: 'file:///cache/glyphs/{fontstack}/{range}.pbf',
  });
});

test('every glyph range has a file, which is empty unless it is bundled', async () => {
  await nativeMaps.loadAssets();

  expect(Object.keys(mockContentsByUri)).toHaveLength(256);
  expect(mockContentsByUri).toMatchObject({
    'file:///cache/glyphs/NotoSans-Medium/0-255.pbf': 'copied',
    'file:///cache/glyphs/NotoSans-Medium/65280-65535.pbf': 'empty',
  });
});

test.each([
  ['https://api.test/maps/helsinki.pmtiles', true],
  ['https://api.test/phones', false],
  ['https://api-test/maps/helsinki.pmtiles', false],
  ['https://other.test/?next=https://api.test/maps/', false],
])('the bearer header matches %s: %s', (url, isMatch) => {
  renderMap();

  expect(new RegExp(getAddedHeader()?.match ?? '').test(url)).toBe(isMatch);
});

test('signing out removes the bearer header', () => {
  renderMap();

  setSession(null);

  expect(TransformRequestManager.removeHeader).toHaveBeenCalledWith(getAddedHeader()?.id);
});

test('clearing the tile cache resets the database', async () => {
  await nativeMaps.clearTileCache();

  expect(OfflineManager.resetDatabase).toHaveBeenCalled();
});

test('the camera receives its centre as longitude, latitude', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(Camera)).toHaveProp('center', [25, 60]);
});

test('a press is reported as coordinates', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireEvent.press(screen.UNSAFE_getByType(Map), { nativeEvent: { lngLat: [24.9, 60.1] } });

  expect(onPress).toHaveBeenCalledWith({ lat: 60.1, lng: 24.9 });
});
