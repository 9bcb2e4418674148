export { testOnDevice } from './support';
