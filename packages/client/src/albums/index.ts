export { createAlbums, type Albums } from './albums';
