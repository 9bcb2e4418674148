import { join } from 'node:path';
import { bundle } from '../../services/device/scripts/bundle';
import { REPO_ROOT } from '../stack-info';

/** Tests start the device's workers hundreds of times, and from source each start takes seconds. */
export default function setup(): Promise<void> {
  return bundle(join(REPO_ROOT, 'services/device/.test/dist'));
}
