import type { Sharp } from 'sharp';
import type { Facts } from '../job';
import type { Target } from './sizes';

export interface OpenFile {
  facts: Facts;
  /** Upright, in sRGB, at the target's size. */
  decode: (target: Target) => Promise<Sharp>;
}
