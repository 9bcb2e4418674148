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
  /** Where `loaded` stood among the layers, which may no longer offer it. */
  rank: number;
  brokenUri?: string;
}

/** Fills its parent. What is on screen stays until something as good has loaded over it. */
export function PictureStack({ id, blurUri, layers, resizeMode, fallback }: PictureStackProps) {
  const [lastDrawn, setDrawn] = useState<Drawn>();
  const drawn = lastDrawn?.id === id ? lastDrawn : { id, rank: 0 };
  const { loaded, rank, brokenUri } = drawn;

  const better = compact(layers.slice(rank)).filter(
    ({ uri }) => uri !== loaded?.uri && uri !== brokenUri,
  );
  const stack = compact([loaded ?? (blurUri ? { uri: blurUri } : null), ...better]);

  function handleLoad(layer: Layer) {
    if (better.includes(layer)) setDrawn({ ...drawn, loaded: layer, rank: layers.indexOf(layer) });
  }

  function handleError(layer: Layer) {
    const rest = layer === loaded ? { id, rank: 0, brokenUri } : drawn;
    // A layer that hears of its own failure comes back mended, under the same URI.
    setDrawn(layer.onError ? rest : { ...rest, brokenUri: layer.uri });
    layer.onError?.();
  }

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
      onLoad={() => handleLoad(layer)}
      onError={() => handleError(layer)}
    />
  ));
}
