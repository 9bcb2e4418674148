import fs from 'node:fs';
import path from 'node:path';
import { emitting, nativeError } from './native-error';
import type { Phone } from './phone';

interface Download {
  jobId: number;
  fromUrl: string;
  toFile: string;
  headers: Record<string, string>;
  hasBeginCallback: boolean;
}

/** react-native-fs, on real files and real HTTP. */
export function fileSystemModule(phone: Phone, emit: (name: string, event: unknown) => void) {
  const isIos = phone.os === 'ios';
  const types = isIos ? ['NSFileTypeRegular', 'NSFileTypeDirectory'] : [0, 1];

  function mustExist(file: string, iosCode: string, androidMessage: string) {
    if (fs.existsSync(file)) return;
    throw isIos
      ? nativeError(iosCode, 'no such file')
      : nativeError('EUNSPECIFIED', androidMessage);
  }

  return {
    ...emitting,
    RNFSCachesDirectoryPath: phone.cacheDir,
    RNFSFileTypeRegular: types[0],
    RNFSFileTypeDirectory: types[1],
    exists: async (file: string) => fs.existsSync(file),
    mkdir: async (folder: string) => void fs.mkdirSync(folder, { recursive: true }),

    async unlink(file: string) {
      mustExist(file, 'ENOENT', 'File does not exist');
      fs.rmSync(file, { recursive: true });
    },

    copyFile: async (from: string, to: string) => fs.copyFileSync(from, to),
    writeFile: async (file: string, base64: string) => fs.writeFileSync(file, base64, 'base64'),

    async moveFile(from: string, to: string) {
      if (isIos && fs.existsSync(to)) {
        throw nativeError('ENSCOCOAERRORDOMAIN516', 'An item with the same name already exists.');
      }
      fs.renameSync(from, to);
    },

    async readDir(folder: string) {
      mustExist(folder, 'ENSCOCOAERRORDOMAIN260', 'Folder does not exist');
      return fs.readdirSync(folder).map((name) => {
        const stat = fs.statSync(path.join(folder, name));
        return {
          name,
          size: stat.size,
          mtime: stat.mtimeMs / 1000,
          type: types[Number(stat.isDirectory())],
        };
      });
    },

    stopDownload: jest.fn(),
    downloadFile: jest.fn(
      async ({ jobId, fromUrl, toFile, headers, hasBeginCallback }: Download) => {
        const response = await fetch(fromUrl, { headers });
        let bytesWritten = 0;
        try {
          for await (const bytes of response.body as unknown as AsyncIterable<Uint8Array>) {
            if (!response.ok) continue;
            fs.appendFileSync(toFile, bytes);
            bytesWritten += bytes.length;
            if (!isIos || hasBeginCallback) emit('DownloadProgress', { jobId, bytesWritten });
          }
        } catch {
          if (!isIos) throw nativeError('EUNSPECIFIED', 'unexpected end of stream');
          emit('DownloadResumable', { jobId });
          return new Promise(() => {});
        }
        return { jobId, statusCode: response.status, bytesWritten };
      },
    ),
  };
}
