export { albumPage, type AlbumView } from './markup/album';
export { refusalPage } from './markup/refusal';
export { findPageFile } from './page-files';
