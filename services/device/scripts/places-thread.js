// For running from source: on Node 20, `--import tsx` does not reach worker threads.
import { register } from 'tsx/esm/api';

register();
export const { placesAt, townsNamed } = await import('../src/workers/places.ts');
