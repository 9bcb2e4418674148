import { readServiceSettings } from '../services';

const firebase = { projectId: 'our-family', apiKey: 'key' };

test('settings as they are pasted from the Firebase console are taken', () => {
  const pasted = { projectId: ' our-family ', apiKey: 'key\n', appId: '1:2:web:3' };
  expect(readServiceSettings({ firebase: pasted, relayUrl: null })).toMatchObject({ firebase });
});

test.each([
  [{ firebase: { ...firebase, projectId: '' }, relayUrl: null }, 'firebase.projectId'],
  [{ firebase: { ...firebase, projectId: 'demo-hearthroll' }, relayUrl: null }, 'emulators'],
  [{ firebase: { ...firebase, apiKey: ' ' }, relayUrl: null }, 'firebase.apiKey'],
  [{ firebase, relayUrl: 'http://relay.example' }, 'relayUrl'],
  [{ firebase }, 'relayUrl'],
])('%j is refused, naming the file and %s', (settings, named) => {
  expect(() => readServiceSettings(settings)).toThrow(new RegExp(`services\\.json.*${named}`, 's'));
});
