/** The only way to ONNX Runtime, which reports to its maker unless it is told not to before it loads. */
process.env.ORT_DISABLE_TELEMETRY = '1';

export const loadOnnx = () => import('onnxruntime-node');

/** Left alone, this library downloads any file that it misses. */
export async function loadTransformers() {
  const library = await import('@huggingface/transformers');
  library.env.allowRemoteModels = false;
  library.env.useFSCache = false;
  library.env.fetch = () => Promise.reject(new Error('Models are read from files only'));
  return library;
}

/** One core. Pictures differ in size, so a plan of memory made for one would only be wasted. */
export const FRUGAL_SESSION = {
  intraOpNumThreads: 1,
  enableMemPattern: false,
  logSeverityLevel: 4,
} as const;
