import { join } from 'node:path';
import { bundle } from './scripts/bundle';

await bundle(join(import.meta.dirname, 'dist'));
