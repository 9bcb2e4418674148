/** A model with the files, inputs and outputs of SigLIP 2, which knows nothing but a few colours. */
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import proto from 'onnx-proto';
import { LOOPBACK } from '../loopback';

const { ModelProto, TensorProto, AttributeProto } = proto.onnx;
const { FLOAT, INT64 } = TensorProto.DataType;
const { INT, INTS } = AttributeProto.AttributeType;

const WIDTH = 768;
const SPECIAL_TOKENS = ['<pad>', '<eos>', '<bos>', '<unk>'];
/** How much more red, green and blue each word is than grey. */
const COLOURS = {
  red: [2, -1, -1],
  green: [-1, 2, -1],
  blue: [-1, -1, 2],
  sunset: [2, 0, -2],
  forest: [-1, 2, -1],
  sea: [-2, 0, 2],
};
const TOKENS = [...SPECIAL_TOKENS, ...Object.keys(COLOURS)];

const matrix = (name: string, rows: number[][]) => ({
  name,
  dataType: FLOAT,
  dims: [rows.length, WIDTH],
  floatData: rows.flatMap((row) => range(WIDTH).map((at) => row[at] ?? 0)),
});

const batchOf = (name: string, elemType: number, sizes: number[]) => {
  const dim = [{ dimParam: 'batch_size' }, ...sizes.map((dimValue) => ({ dimValue }))];
  return { name, type: { tensorType: { elemType, shape: { dim } } } };
};

const mean = (input: string, ints: number[], output: string) => ({
  opType: 'ReduceMean',
  input: [input],
  output: [output],
  attribute: [
    { name: 'axes', type: INTS, ints },
    { name: 'keepdims', type: INT, i: 0 },
  ],
});

/** `node` makes a `colour`. As in SigLIP, an offset keeps pictures apart from words. */
function half(
  input: proto.onnx.IValueInfoProto,
  node: proto.onnx.INodeProto[],
  weights: number[][],
  offset: number[],
): Uint8Array {
  const graph = {
    name: 'half',
    input: [input],
    output: [batchOf('pooler_output', FLOAT, [WIDTH])],
    initializer: [matrix('weights', weights), matrix('offset', [offset])],
    node: [...node, { opType: 'Add', input: ['colour', 'offset'], output: ['pooler_output'] }],
  };
  return ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 13 }], graph }).finish();
}

const json = (value: object) => Buffer.from(JSON.stringify(value));

export const TINY_SIGLIP: Record<string, Uint8Array> = {
  'config.json': json({ model_type: 'siglip' }),
  'preprocessor_config.json': json({
    image_processor_type: 'SiglipImageProcessor',
    do_resize: true,
    size: { width: 224, height: 224 },
    resample: 2,
    do_rescale: true,
    rescale_factor: 1 / 255,
    do_normalize: true,
    image_mean: [0.5, 0.5, 0.5],
    image_std: [0.5, 0.5, 0.5],
  }),
  'tokenizer_config.json': json({
    tokenizer_class: 'GemmaTokenizer',
    pad_token: '<pad>',
    padding_side: 'right',
  }),
  'tokenizer.json': json({
    added_tokens: SPECIAL_TOKENS.map((content, id) => ({ id, content, special: true })),
    normalizer: null,
    pre_tokenizer: { type: 'Whitespace' },
    post_processor: null,
    decoder: null,
    model: {
      type: 'BPE',
      unk_token: '<unk>',
      fuse_unk: true,
      ignore_merges: true,
      vocab: Object.fromEntries(TOKENS.map((token, id) => [token, id])),
      merges: [],
    },
  }),
  'onnx/vision_model_q4.onnx': half(
    batchOf('pixel_values', FLOAT, [3, 224, 224]),
    [
      mean('pixel_values', [2, 3], 'mean'),
      { opType: 'MatMul', input: ['mean', 'weights'], output: ['colour'] },
    ],
    [COLOURS.red, COLOURS.green, COLOURS.blue],
    [0, 0, 0, 8],
  ),
  'onnx/text_model_quantized.onnx': half(
    batchOf('input_ids', INT64, [64]),
    [
      { opType: 'Gather', input: ['weights', 'input_ids'], output: ['words'] },
      mean('words', [1], 'colour'),
    ],
    [...SPECIAL_TOKENS.map(() => []), ...Object.values(COLOURS)],
    [0, 0, 0, 0, 0.01],
  ),
};

export async function writeTinySiglip(folder: string): Promise<string> {
  await mkdir(join(folder, 'onnx'));
  for (const [name, bytes] of Object.entries(TINY_SIGLIP))
    await writeFile(join(folder, name), bytes);
  return folder;
}

/** Serves the model. `files` can be changed, and `beforeSending` can hold a download up. */
export async function serveTinySiglip(beforeSending?: (name: string) => unknown) {
  const files = new Map(Object.entries(TINY_SIGLIP));
  const server = createServer(({ method, url = '' }, response) => {
    const name = url.replace('/siglip/', '');
    const bytes = files.get(name);
    void Promise.resolve(method === 'GET' && beforeSending?.(name)).then(() =>
      response.writeHead(bytes ? 200 : 404, { 'content-length': bytes?.length ?? 0 }).end(bytes),
    );
  });
  await once(server.listen(0, LOOPBACK).unref(), 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/siglip`,
    files,
    stop: () => server.close().closeAllConnections(),
  };
}
