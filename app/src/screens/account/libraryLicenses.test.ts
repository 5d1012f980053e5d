import libraryLicenses from './libraryLicenses.json';
import { dependencies } from '../../../package.json';

function readInstalledLicense(packageName: string): string {
  const manifestPath = `../../../../node_modules/${packageName}/package.json`;
  return jest.requireActual<{ license: string }>(manifestPath).license;
}

test('libraryLicenses.json lists every dependency with its installed license', () => {
  const expectedEntries = Object.keys(dependencies).map((name) => [
    name,
    readInstalledLicense(name),
  ]);

  expect(Object.entries(libraryLicenses)).toEqual(expectedEntries);
});
