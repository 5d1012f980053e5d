// Writes the license texts that About shows.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicenses } from './collectLicenses';
import { readReleaseBundles } from '../releaseBundles';

const OUTPUT_PATH = path.join(__dirname, '../../app/assets/licenses/generated.json');

const licenses = collectLicenses(readReleaseBundles());
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
