/** The model libraries come with 900 MB for browsers, other systems and other models. */
const usedFiles = (cpu: string): [folder: RegExp, used: RegExp][] => [
  [/^onnxruntime-node\/bin\//, new RegExp(`/linux/${cpu}/`)],
  [/^(onnxruntime-web|core-js)\//, /^$/],
  [/^usearch\//, new RegExp(`/javascript/dist/|/prebuilds/linux-${cpu}/`)],
  [/^@huggingface\/transformers\//, /\.node\.mjs$/],
  [/^@tensorflow\//, /\.(node\.js|wasm)$/],
  [/^@vladmandic\/human-models\//, /\/nanodet\./],
  [/^@vladmandic\/face-api\//, /\/model\/|\.node-wasm\.js$/],
];
const ALWAYS_KEPT = /\/(package\.json|LICENSE[^/]*)$/;

/** Whether an installed file is of no use to a device with this processor. */
export function isUnusedModelFile(path: string, cpu: string): boolean {
  const inLibrary = path.split('node_modules/').at(-1) ?? path;
  return usedFiles(cpu).some(
    ([folder, used]) => folder.test(inLibrary) && !used.test(inLibrary) && !ALWAYS_KEPT.test(path),
  );
}
