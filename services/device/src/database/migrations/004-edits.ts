export const EDITS = /* sql */ ``;
