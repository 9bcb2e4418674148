import sharp from 'sharp';
import { expect, vi } from 'vitest';
import { PATIENTLY } from '../../__tests__/support';

/** One account's calls about what the device sees. */
export function sightOf(api) {
  const send = async (method, path, json) => {
    const reply = await api.call(method, path, { json });
    if (!reply.ok) throw new Error(`${reply.status} ${await reply.text()}`);
    return reply.json();
  };
  const tasks = async () => (await api.get('/tasks')).tasks;
  const idle = (patience = { ...PATIENTLY, timeout: 240_000 }) =>
    vi.waitFor(async () => expect(await tasks()).toEqual([]), patience);
  const find = async (query) => {
    const { assets } = await api.get(`/search?${new URLSearchParams(query)}`);
    return assets.map((asset) => asset.id);
  };
  return {
    send,
    tasks,
    idle,
    search: (q) => find({ q }),
    photosOf: async ({ id }) => (await find({ person: id })).sort(),
    people: async (shelf = 'familiar') => (await api.get(`/people?shelf=${shelf}`)).people,
    switchFaces: (enabled) => send('PUT', '/vision/faces', { enabled }),
    switchFreeText: (enabled) => send('PUT', '/vision/free-text', { enabled }),
    /** Resolves to their ids, once the models are done with them. */
    async show(...pictures) {
      const added = await Promise.all(
        pictures.map(async (picture) => api.add(await picture, { filename: 'IMG.png' })),
      );
      await idle();
      return added.map((asset) => asset.id);
    },
  };
}

export const plain = (background, width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();

/** Lines of print, spread evenly from top to bottom. */
export function page(lines, { width = 720, height = 480 } = {}) {
  const print = lines.map(
    (line, at) => `<text x="30" y="${((at + 0.8) * height) / lines.length}">${line}</text>`,
  );
  const svg = `<svg width="${width}" height="${height}" font-size="34" font-family="sans-serif">
    <rect width="100%" height="100%" fill="white"/>${print.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
