import type { Context } from '../context';
import type { Feature } from '../feature';
import { verificationRoutes } from './routes';
import { createVerificationService } from './service';

export function verificationFeature(context: Context): Feature {
  const verification = createVerificationService(context);
  return { routes: (api) => verificationRoutes(api, verification) };
}
