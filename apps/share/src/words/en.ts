const some = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const en = {
  sharedAlbum: 'An album shared with you',
  photos: (count: number) => some(count, 'photo'),
  videos: (count: number) => some(count, 'video'),
  and: ' and ',
  photo: 'Photo',
  video: 'Video',
  downloadAll: 'Download all',
  download: 'Download original',
  expires: (when: string) => `This link expires ${when}.`,
  showMore: 'Show more',
  moreFailed: 'The rest did not load. Check your connection.',
  footer: 'Shared from home with Hearthroll',
  tryAgain: 'Try again',
  viewer: {
    close: 'Close',
    previous: 'Previous',
    next: 'Next',
    loading: 'Loading…',
    failed: 'This did not load. Check your connection, or it may have left the album.',
    noPicture: 'There is no preview of this file. You can still download it.',
    preparing: 'Getting this video ready to play…',
    unplayable: 'This video cannot be played here. You can still download it.',
  },
  empty: {
    title: 'This album is empty',
    message: 'Photos will show here as soon as they are added.',
  },
  expired: {
    title: 'This link has expired',
    message: 'Ask the person who sent it for a new one.',
  },
  missing: {
    title: 'This is not in the album',
    message: 'It may have been changed or taken out. Open the link again to see what is there now.',
  },
  busy: {
    title: 'This album is busy',
    message: 'Many people are looking or downloading just now. Try again in a minute.',
  },
  broken: {
    title: 'This could not be opened',
    message: 'Try again in a moment. If it keeps happening, tell the person who sent the link.',
  },
};

export type Words = typeof en;
