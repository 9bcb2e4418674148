/** Settings of Node and the C library, which count only if they are there when the server starts. */
export const TUNING = {
  /** With the usual four, a few flushes would hold up every thumbnail. */
  UV_THREADPOOL_SIZE: '16',
  /** Each thread would otherwise keep the memory that it has freed to itself. */
  MALLOC_ARENA_MAX: '2',
};
