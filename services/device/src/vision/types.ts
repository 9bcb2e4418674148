/** One face in a picture. */
export interface FoundFace {
  /** 128 numbers, which lie close together for faces of one person. */
  vector: Float32Array;
  /** Its width in the preview. */
  sizePx: number;
  /** A small square WebP of it. */
  crop: Uint8Array;
}

/**
 * The models that look at previews. A call rejects with a `LookError` where the picture or a
 * search is the cause; any other error means that the model itself cannot run.
 */
export interface Models {
  findObjects(preview: Uint8Array): Promise<string[]>;
  readText(preview: Uint8Array): Promise<string[]>;
  findFaces(preview: Uint8Array): Promise<FoundFace[]>;
  /** These two use the SigLIP model in `folder`, and give vectors of length one. */
  embedPicture(preview: Uint8Array, folder: string): Promise<Float32Array>;
  embedWords(words: string, folder: string): Promise<Float32Array>;
  /** Rejects unless both halves of the SigLIP model in `folder` load. */
  tryOut(folder: string): Promise<void>;
  /** Cuts short whatever runs, and frees all memory. The next call loads its model again. */
  release(): Promise<void>;
}

export class LookError extends Error {
  readonly code: 'BAD_PICTURE' | 'INTERRUPTED';

  constructor(code: LookError['code'], options?: ErrorOptions) {
    super(`A picture was not looked at: ${code}`, options);
    this.code = code;
  }
}

/** Where SigLIP 2 comes from: a folder that has it, or else an address to download it from. */
export interface FreeTextSource {
  folder?: string;
  url?: string;
}

export interface VisionOptions {
  /** Without models no picture is looked at. Search still knows dates, places and names. */
  createModels?: () => Models;
  freeTextSource?: FreeTextSource;
}
