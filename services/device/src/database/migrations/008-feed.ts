export const FEED = /* sql */ ``;
