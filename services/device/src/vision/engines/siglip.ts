import type { Tensor } from '@huggingface/transformers';
import sharp from 'sharp';
import { toPixels } from '../../media/decode/pixels';
import { FRUGAL_SESSION, loadTransformers } from './onnx';

/** SigLIP 2 was trained on lower-case text that was padded to this many tokens. */
const TOKENS = { padding: 'max_length', max_length: 64, truncation: true } as const;
/** Spares the preprocessor a whole panorama. It does the model's own resizing after this. */
const MAX_SIDE_PX = 672;

const library = await loadTransformers();
const options = { local_files_only: true, session_options: FRUGAL_SESSION };

const vectorOf = (output: unknown) =>
  (output as { pooler_output: Tensor }).pooler_output.normalize().data as Float32Array;

export async function loadPictureHalf(folder: string) {
  const { AutoImageProcessor, RawImage, SiglipVisionModel } = library;
  const prepare = await AutoImageProcessor.from_pretrained(folder, options);
  const model = await SiglipVisionModel.from_pretrained(folder, { ...options, dtype: 'q4' });
  return async (preview: Uint8Array) => {
    const image = sharp(preview).resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'fill' });
    const { data, width, height } = await toPixels(image);
    return vectorOf(await model(await prepare(new RawImage(data, width, height, 3))));
  };
}

export async function loadWordsHalf(folder: string) {
  const { AutoTokenizer, SiglipTextModel } = library;
  const tokenise = await AutoTokenizer.from_pretrained(folder, options);
  const model = await SiglipTextModel.from_pretrained(folder, { ...options, dtype: 'q8' });
  return async (words: string) => vectorOf(await model(tokenise(words.toLowerCase(), TOKENS)));
}
