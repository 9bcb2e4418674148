/** Metro runs this whenever it starts, so that each bundle has the licences of its libraries. */
import { writeFile } from 'node:fs/promises';
import { appLibraries } from '../../../scripts/licences';
import { inApp } from './app-dir';

const libraries = await appLibraries();
await writeFile(
  inApp('src/platform/libraries.js'),
  `export const libraries = ${JSON.stringify(libraries)};\n`,
);
