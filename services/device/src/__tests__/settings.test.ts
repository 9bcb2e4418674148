import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';

const SHIPPED = {
  ...parseEnv(readFileSync(new URL('../../deploy/hearthroll.env', import.meta.url), 'utf8')),
  FIREBASE_PROJECT_ID: 'demo-hearthroll',
};

test('the shipped settings need only a project, and spaces around a value do not count', () => {
  const typed = {
    FIREBASE_PROJECT_ID: ' demo-hearthroll\r',
    PORT: ' ',
    MODELS: 'off ',
    RELAY_URL: '\r',
  };
  expect(readSettings({ ...SHIPPED, ...typed })).toMatchObject({
    FIREBASE_PROJECT_ID: 'demo-hearthroll',
    PORT: 8443,
    MODELS: false,
    RELAY_URL: undefined,
  });
});

test.each([
  ['FIREBASE_PROJECT_ID', 'Our Photos'],
  ['FIREBASE_PROJECT_ID', '481516234200'],
  ['FIREBASE_PROJECT_ID', 'our-photos.firebaseapp.com'],
  ['FIREBASE_PROJECT_ID', 'our-photos # from the console'],
  ['DATABASE_URL', 'localhost/hearthroll'],
  ['DISK_B', '/srv/hearthroll/a/'],
  ['DISK_A', ''],
  ['PORT', '84 43'],
])('%s=%s is refused in one line', (name, value) => {
  expect(() => readSettings({ ...SHIPPED, [name]: value })).toThrow(
    new RegExp(`^Set ${name} to .+$`),
  );
});
