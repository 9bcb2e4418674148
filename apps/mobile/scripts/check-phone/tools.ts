import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { execa } from 'execa';
import { inApp } from '../app-dir';

export const SYSTEMS = ['android', 'ios'] as const;
export type System = (typeof SYSTEMS)[number];

export const read = (...parts: string[]) => readFileSync(inApp(...parts), 'utf8');

export const packageDir = (name: string) =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

export const reactNative = (...args: string[]) =>
  execa('react-native', args, { cwd: inApp(), preferLocal: true });

/** The first group of every match. */
export const findAll = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, found = '']) => found);
