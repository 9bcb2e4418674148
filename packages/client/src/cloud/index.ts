export { callCloud } from './call-cloud';
