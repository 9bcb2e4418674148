export const SEARCH = /* sql */ ``;
