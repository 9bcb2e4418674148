import path from 'node:path';
import { bundleFunctions } from './bundle';

await bundleFunctions(path.join(import.meta.dirname, 'dist'));
