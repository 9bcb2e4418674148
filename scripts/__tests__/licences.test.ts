import { expect, test } from 'vitest';
import { buildFiles } from '../../apps/share/scripts/build-files';
import { deviceLibraries } from '../licences';

test("each of the device's libraries has its licence's text, also one that came without", async () => {
  const libraries = await deviceLibraries();
  const textOf = (name) => libraries.find(({ title }) => title.startsWith(name))?.text;
  expect(textOf('@img/sharp-libvips')).toMatch(/GNU LESSER GENERAL[^]+GNU GENERAL PUBLIC LICENSE/);
  expect(textOf('libheif-js')).toMatch(/GNU LESSER GENERAL PUBLIC LICENSE/i);
  expect(textOf('onnxruntime-node')).toContain('Permission is hereby granted');
  expect([textOf('@hearthroll'), textOf('vitest')]).toEqual([undefined, undefined]);
  expect(libraries.filter(({ text }) => text.length < 200)).toEqual([]);
});

test("the share page's script ends with the licences of what is in it", async () => {
  const { text } = (await buildFiles()).script;
  expect(text).toMatch(/\/\*!\n[^]+\nphotoswipe [^]+Dmitry Semenov[^]+\nthumbhash [^]+\*\/\n$/);
});
