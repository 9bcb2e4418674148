export { createAlbums, type Albums } from './albums';
export { createImportMarks } from './import-marks';
