import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getCredit, LIBRARY_CREDITS } from './credits';
import { dependencies } from '../../../package.json';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../../..');
const WORD = /\w+/g;

test('every direct dependency is credited', () => {
  const creditedNames = LIBRARY_CREDITS.map(({ name }) => name);

  expect(creditedNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test.each([
  ['Urbanist', 'node_modules/@expo-google-fonts/urbanist/LICENSE_FONT'],
  ['Noto Sans', 'app/assets/map/glyphs/OFL.txt'],
  ['Material Icons', 'app/assets/licenses/material-icons.txt'],
  ['MapLibre Native', 'app/assets/licenses/maplibre-native.txt'],
  ['WebRTC', 'app/assets/licenses/webrtc.txt'],
  ['react', 'node_modules/react/LICENSE'],
])('the license text of %s has every word of %s', (name, filePath) => {
  const originalText = readFileSync(path.join(REPOSITORY_DIRECTORY, filePath), 'utf8');

  expect(getCredit(name).paragraphs?.join(' ').match(WORD)).toEqual(originalText.match(WORD));
});
