/** About 1 KB each, in memory and in storage. Days being looked at are held on top of this. */
export const MAX_HELD_ASSETS = 5000;
export const MAX_SAVED_ASSETS = 30_000;
export const SAVED_AHEAD_ASSETS = 10_000;
/** Read with the outline at launch, so that the grid is first drawn with its tiles. */
export const FIRST_SCREEN_ASSETS = 100;
export const ASSETS_PER_SHARD = 50;
/** Small enough that reading one answer does not hold up a tap. */
export const ASSETS_PER_REQUEST = 500;
export const JOBS_PER_SLICE = 2000;

/** The grid's range, the viewer's, and one more. */
export const WATCHED_RANGES = 3;
/** Further behind than this, reading the days on screen again is cheaper than the deltas. */
export const MAX_DELTA_ASSETS = 1000;

export const REFRESH_GAP_MS = 500;
export const RETRY_REFRESH_MS = 30_000;
export const SAVE_AHEAD_QUIET_MS = 5000;
