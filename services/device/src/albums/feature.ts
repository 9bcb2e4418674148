import type { Context } from '../context';
import type { Feature } from '../feature';

export function albumsFeature(_context: Context, _parts: object) {
  return { jobs: {} } satisfies Feature;
}
