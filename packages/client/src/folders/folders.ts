import {
  assetPageSchema,
  cameraFolderSchema,
  folderListSchema,
  hasErrorCode,
  isSameFolderName,
  type CameraFolder,
  type FolderChange,
} from '@hearthroll/contracts';
import { type Caller, callsOf } from '../connection/calls';

/** An account's camera folders. Files enter one by an upload that names it. */
export function createFolders(session: Caller) {
  const { ask, read, tell } = callsOf(session);
  const list = async () => (await read(folderListSchema, '/folders')).folders;
  const create = (name: string, keepVersions?: number) =>
    ask(cameraFolderSchema, 'POST', '/folders', { name, keepVersions });

  return {
    list,
    create,
    listAssets: (id: string, cursor?: string) =>
      read(assetPageSchema, `/folders/${id}/assets`, { cursor }),

    /** It tries to make the folder first, so that two imports that start together agree on one. */
    findOrCreate: (name: string): Promise<CameraFolder> =>
      create(name).catch(async (error: unknown) => {
        const folders = hasErrorCode(error, 'FOLDER_NAME_TAKEN') ? await list() : [];
        const folder = folders.find((each) => isSameFolderName(each.name, name));
        if (!folder) throw error;
        return folder;
      }),

    change: (id: string, fields: FolderChange) =>
      ask(cameraFolderSchema, 'PATCH', `/folders/${id}`, fields),
    delete: (id: string) => tell('DELETE', `/folders/${id}`),
  };
}
