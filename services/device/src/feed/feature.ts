import type { Context } from '../context';
import type { Feature } from '../feature';

export function feedFeature(_context: Context, _parts: object) {
  return { jobs: {} } satisfies Feature;
}
