import prettyBytes from 'pretty-bytes';

export const KIB = 1024;
export const MIB = 1024 * KIB;
export const GIB = 1024 * MIB;

/** `3.42 MB`, for a screen: no line ends before the unit. */
export const formatBytes = (bytes: number) => prettyBytes(bytes, { nonBreakingSpace: true });
