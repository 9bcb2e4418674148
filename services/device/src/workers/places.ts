/** Runs in a thread of its own, so that the list of towns leaves memory when it is not needed. */
import { placeAt } from '../places/gazetteer';
import type { Point } from '../places/place';

export { countryNames, townsNamed } from '../places/gazetteer';

export const placesAt = (points: Point[]) => points.map(placeAt);
