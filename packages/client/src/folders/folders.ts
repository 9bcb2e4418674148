import {
  cameraFolderSchema,
  folderListSchema,
  hasErrorCode,
  isSameFolderName,
  type CameraFolder,
  type FolderChange,
} from '@hearthroll/contracts';
import { change, readPage, type Caller } from '../albums/calls';
import { readReply } from '../connection/replies';

/** An account's camera folders. Files enter one by an upload that names it. */
export function createFolders(session: Caller) {
  const list = async () =>
    readReply(folderListSchema, await session.call('GET', '/folders')).folders;
  const create = async (name: string, keepVersions?: number) =>
    readReply(cameraFolderSchema, await session.call('POST', '/folders', { name, keepVersions }));

  return {
    list,
    create,
    listAssets: (id: string, cursor?: string) => readPage(session, `/folders/${id}/assets`, cursor),

    /** It tries to make the folder first, so that two imports that start together agree on one. */
    findOrCreate: (name: string): Promise<CameraFolder> =>
      create(name).catch(async (error: unknown) => {
        const folders = hasErrorCode(error, 'FOLDER_NAME_TAKEN') ? await list() : [];
        const folder = folders.find((each) => isSameFolderName(each.name, name));
        if (!folder) throw error;
        return folder;
      }),

    change: async (id: string, fields: FolderChange) =>
      readReply(cameraFolderSchema, await session.call('PATCH', `/folders/${id}`, fields)),
    delete: (id: string) => change(session, 'DELETE', `/folders/${id}`),
  };
}
