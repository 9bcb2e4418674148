import { DEVICE_ERROR_STATUS, HearthrollError } from '@hearthroll/contracts';
import { uniq } from 'es-toolkit';
import { chooseLanguage, describeError, i18n, restoreLanguage } from '..';
import { memoryStorage } from '../../__tests__/support/fake-platform';

const phoneIn = (...tags: string[]) => ({
  storage: memoryStorage(),
  locale: { languages: () => tags, timeZone: () => 'UTC', uses24HourClock: () => false },
});

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [['en-GB'], 'en'],
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh_TW'], 'zh-Hant'],
  [['fr-FR', 'zh-HK', 'en'], 'zh-Hant'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('a phone set to %j gets %s', async (tags, language) => {
  await restoreLanguage(phoneIn(...tags));
  expect(i18n.resolvedLanguage).toBe(language);
});

test('a chosen language outlasts a restart, until the phone’s is chosen again', async () => {
  const phone = phoneIn('zh-CN');
  await chooseLanguage(phone, 'zh-Hant');
  await i18n.changeLanguage('en');
  await restoreLanguage(phone);
  expect(i18n.resolvedLanguage).toBe('zh-Hant');

  await chooseLanguage(phone, 'system');
  expect(i18n.t('common.cancel')).toBe('取消');
  expect(i18n.resolvedLanguage).toBe('zh-Hans');
});

test.each(['Tom & Ann’s <den>', '$t(common.back)', '{{username}}', "$& $' $1"])(
  'the name %s stays as it was written',
  (device) => {
    expect(i18n.t('onboarding.password.message', { username: 'maya', device })).toContain(
      ` on ${device}, `,
    );
  },
);

describe('describeError', () => {
  const unknown = i18n.t('errors.UNKNOWN');

  test('takes an error or a bare code, and never shows the technical message', () => {
    const error = new HearthrollError('DEVICE_UNREACHABLE', 'ECONNREFUSED');
    expect(describeError(error)).toBe('Device unreachable');
    expect(describeError({ code: 'DEVICE_UNREACHABLE' })).toBe('Device unreachable');
  });

  test('has a sentence of its own for each refusal of the device', () => {
    const sentences = Object.keys(DEVICE_ERROR_STATUS).map((code) => describeError({ code }));
    expect(uniq([...sentences, unknown])).toHaveLength(sentences.length + 1);
  });

  test.each([new Error('boom'), null, 'text', { code: 'ENOENT' }, { code: 'constructor' }])(
    'falls back to a general sentence for %p',
    (thrown) => expect(describeError(thrown)).toBe(unknown),
  );
});
