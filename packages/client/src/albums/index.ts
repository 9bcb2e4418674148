export { createAlbums } from './albums';
export { createImportMarks } from './import-marks';
