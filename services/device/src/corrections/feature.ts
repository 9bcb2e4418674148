import type { Context } from '../context';
import type { Feature } from '../feature';
import type { Places } from '../places/service';
import { correctionRoutes } from './routes';
import { createCorrectionService } from './service';

export function correctionsFeature(context: Context, { places }: { places: Places }) {
  return {
    routes: (api) => correctionRoutes(api, createCorrectionService(context, places)),
  } satisfies Feature;
}
