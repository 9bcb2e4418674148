import type { StoreApi } from 'zustand/vanilla';

/** The reading half of a zustand store, which React binds with `useStore`. */
export type Observable<State> = Omit<StoreApi<State>, 'setState'>;
