import type { Context } from '../context';
import type { Feature } from '../feature';

export function healthFeature(_context: Context, _parts: object) {
  return { jobs: {} } satisfies Feature;
}
