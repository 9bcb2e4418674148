// For running from source: on Node 20, `--import tsx` does not reach worker threads.
import { register } from 'tsx/esm/api';

register();
export const { encryptAndHandBack, forget } = await import('../src/workers/payload.ts');
