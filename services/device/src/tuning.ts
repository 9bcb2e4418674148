/** Settings of Node and the C library, which count only if they are there when the server starts. */
export const TUNING = {
  /** With the usual four, a few flushes would hold up every thumbnail. */
  UV_THREADPOOL_SIZE: '16',
  /** Each thread would otherwise keep the memory that it has freed to itself. */
  MALLOC_ARENA_MAX: '2',
  /** Large buffers go back to the system, and leave no holes between small ones. */
  MALLOC_MMAP_THRESHOLD_: '262144',
  /** Setting that one stops this one from adapting, which would trim at every other `free`. */
  MALLOC_TRIM_THRESHOLD_: '8388608',
};
