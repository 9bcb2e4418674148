import { ensurePreviewBuild } from './preview-build';

/** Builds the preview once for all the test files of a run. */
export default async function setup() {
  const build = await ensurePreviewBuild();
  process.env.PREVIEW_BUILD_DIR = build.dir;
  return build.remove;
}
