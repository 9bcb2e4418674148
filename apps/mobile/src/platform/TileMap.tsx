import type { Platform } from './types';

/** On Android react-native-maps needs Google's maps, so the app lays out the tiles as images. */
export const TileMap: Platform['TileMap'] = undefined;
