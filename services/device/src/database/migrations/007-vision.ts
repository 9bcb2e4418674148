export const VISION = /* sql */ ``;
