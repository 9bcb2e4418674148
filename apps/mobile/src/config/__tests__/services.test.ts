import { readServiceSettings } from '../services';

const firebase = { projectId: 'our-family', apiKey: 'key' };

test('settings as they are pasted from the Firebase console are taken', () => {
  const pasted = { projectId: ' our-family ', apiKey: 'key\n', appId: '1:2:web:3' };
  expect(readServiceSettings({ firebase: pasted })).toMatchObject({ firebase });
});

test.each([
  [{ firebase: { ...firebase, projectId: '' } }, 'firebase.projectId'],
  [{ firebase: { ...firebase, projectId: 'demo-hearthroll' } }, 'emulators'],
  [{ firebase: { ...firebase, apiKey: ' ' } }, 'firebase.apiKey'],
])('%j is refused, naming the file and %s', (settings, named) => {
  expect(() => readServiceSettings(settings)).toThrow(new RegExp(`services\\.json.*${named}`, 's'));
});
