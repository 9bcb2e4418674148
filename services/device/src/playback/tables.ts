/** What it takes to read a copy, besides its original's key. On the disk its head comes last. */
export interface Copy {
  /** Base 64. */
  salt: string;
  byteSize: number;
  headBytes: number;
}

export interface PlaybackTables {
  playback_copies: {
    file_id: string;
    account_id: string;
    state: 'unneeded' | 'ready' | 'failed';
    copy: Copy | null;
  };
}
