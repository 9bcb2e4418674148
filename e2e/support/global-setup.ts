import { createCleanup } from '@hearthroll/dev/cleanup';
import { ensurePreviewBuild } from '@hearthroll/dev/preview/build';

/** Builds the preview once for all the test files of a run. */
export default async function setup() {
  const cleanup = createCleanup();
  process.env.PREVIEW_BUILD_DIR = await ensurePreviewBuild(cleanup);
  return cleanup.run;
}
