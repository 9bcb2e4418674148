/** When a picture was taken, as exactly as its sidecar says. */
export type SidecarTime =
  /** RFC 3339 with the offset where it was taken: `2015-06-11T10:29:26-07:00`. */
  | { kind: 'zoned'; takenAt: string }
  /** What the clock showed there, in a zone that is not told: `2015-06-11T10:29:26`. */
  | { kind: 'local'; wallClock: string }
  /** The moment, in a zone that is not told. */
  | { kind: 'instant'; epochMs: number };

/** What a sidecar says of its photo or video. What it does not say, or says unusably, is left out. */
export interface Sidecar {
  time?: SidecarTime;
  /** Null where the location was removed on purpose. Never 0/0, which stands for none. */
  location?: { lat: number; lon: number } | null;
  /** Trimmed and never empty, with `\n` for line ends. It may be longer than a caption can be. */
  caption?: string;
  favourite?: boolean;
  /** The name that the file had before an export shortened, cleaned or numbered it. */
  fileName?: string;
}

/** Takes a whole file. For a broken one it throws an error whose message is a sentence for the user. */
export type SidecarReader = (bytes: Uint8Array) => Sidecar;
