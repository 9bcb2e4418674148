export const SHARING = /* sql */ ``;
