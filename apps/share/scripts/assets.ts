/** `#assets` when the device runs from source. Its bundle has the result instead: see `prebuild`. */
import { buildFiles } from './build-files';

export const files = await buildFiles();
