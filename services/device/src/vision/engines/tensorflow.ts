import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { invariant } from 'es-toolkit';

tf.enableProdMode();
invariant(await tf.setBackend('wasm'), 'TensorFlow could not start');

export { tf };

/** A folder of weights inside an installed package. */
export const weightsIn = (name: string, folder: string) =>
  join(dirname(createRequire(import.meta.url).resolve(`${name}/package.json`)), folder);
