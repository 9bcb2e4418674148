export { createFolders } from './folders';
export { createCameraImports } from './imports';
export type { CameraImports, FilePicker, FolderImport, PickedFile } from './imports';
