import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Layer } from './use-picture';

interface PictureStackProps {
  /** Tells one photo from the next in a recycled cell. */
  id: string;
  blurUri?: string | null;
  /** The same picture, each layer better than the one before. */
  layers: (Layer | null)[];
  resizeMode: 'cover' | 'contain';
  /** Shown when there is nothing else. */
  fallback?: ReactNode;
}

interface Drawn {
  id: string;
  loaded?: Layer;
  brokenUri?: string;
}

/** Fills its parent. What is on screen stays until something better has loaded over it. */
export function PictureStack({ id, blurUri, layers, resizeMode, fallback }: PictureStackProps) {
  const [lastDrawn, setDrawn] = useState<Drawn>({ id });
  const drawn = lastDrawn.id === id ? lastDrawn : { id };

  const offered = compact(layers).filter(({ uri }) => uri !== drawn.brokenUri);
  const better = offered.slice(offered.findIndex(({ uri }) => uri === drawn.loaded?.uri) + 1);
  const stack = compact([drawn.loaded ?? (blurUri ? { uri: blurUri } : null), ...better]);

  if (stack.length === 0) return fallback;
  return stack.map((layer: Layer) => (
    // A reused Image would show its old picture until the new one had loaded.
    <Image
      key={layer.uri}
      source={{ uri: layer.uri }}
      resizeMode={resizeMode}
      resizeMethod={layer.keepsEveryPixel ? 'none' : 'auto'}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
      onLoad={layer.uri === blurUri ? undefined : () => setDrawn({ ...drawn, loaded: layer })}
      onError={layer.onError ?? (() => setDrawn({ ...drawn, brokenUri: layer.uri }))}
    />
  ));
}
