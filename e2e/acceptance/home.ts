import { standInModels } from '@hearthroll/dev/stand-ins/models';
import { testOnDevice } from '../support';

export { expect } from '../support';

/** The checks share a device, on which each has accounts of its own. */
export const test = testOnDevice({ createModels: standInModels }, 'worker');
