export const HEALTH = /* sql */ ``;
