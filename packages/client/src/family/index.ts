export { createFamily, type Family, type Pairing } from './family';
