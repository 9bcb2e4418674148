import { type FreeTextFailure, MIN_FREE_BYTES } from '@hearthroll/contracts';
import { sum } from 'es-toolkit';
import type { Folder } from '../../disks/folder';

/** As `onnx-community/siglip2-base-patch16-224-ONNX` names them. */
export const MODEL_FILES = [
  'config.json',
  'preprocessor_config.json',
  'tokenizer_config.json',
  'tokenizer.json',
  'onnx/vision_model_q4.onnx',
  'onnx/text_model_quantized.onnx',
];
const MAX_MODEL_BYTES = 1_000_000_000;
const DRAFT = 'draft';

export class ModelError extends Error {
  readonly code: FreeTextFailure;

  constructor(code: FreeTextFailure) {
    super(`The search model is not ready: ${code}`);
    this.code = code;
  }
}

/** Fetches the files that `folder` lacks. One gets its name only when it is whole. */
export async function downloadModel(
  url: string,
  folder: Folder,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  async function request(method: 'HEAD' | 'GET', name: string) {
    // Compressed, a file would not be as long as its header says.
    const headers = { 'accept-encoding': 'identity' };
    const reply = await fetch(`${url.replace(/\/+$/, '')}/${name}`, { method, headers, signal });
    if (reply.ok) return reply;
    await reply.body?.cancel();
    throw new ModelError('downloadFailed');
  }

  const missing: string[] = [];
  for (const name of MODEL_FILES) await folder.assertHas(name).catch(() => missing.push(name));
  const heads = await Promise.all(missing.map((name) => request('HEAD', name)));
  const totalBytes = sum(heads.map((head) => Number(head.headers.get('content-length'))));
  await folder.write(DRAFT, '');
  const roomBytes = (await folder.freeBytes()) - MIN_FREE_BYTES;

  function assertFits(bytes: number): void {
    if (bytes > MAX_MODEL_BYTES) throw new ModelError('unusable');
    if (bytes > Math.max(0, roomBytes)) throw new ModelError('noSpace');
  }

  let receivedBytes = 0;
  async function* receive(name: string) {
    for await (const chunk of (await request('GET', name)).body as AsyncIterable<Uint8Array>) {
      assertFits((receivedBytes += chunk.length));
      onProgress(receivedBytes / Math.max(receivedBytes, totalBytes));
      yield chunk;
    }
  }

  try {
    assertFits(totalBytes);
    for (const name of missing) {
      const file = await folder.open(DRAFT, 'w');
      try {
        for await (const chunk of receive(name)) await file.appendFile(chunk);
        await file.sync();
      } finally {
        await file.close();
      }
      await folder.move(DRAFT, name);
    }
  } finally {
    await folder.remove([DRAFT]);
  }
}
