import { i18n } from '../../../i18n';
import { formatMoment } from '../format-moment';

test.each([
  ['en', /^Sat, Dec 9, 2023, 10:45[\u00A0\u202F]PM$/],
  ['zh-Hans', /^2023年12月9日周六 (\S\u2060){2}10:45$/],
])('in %s no line ends between a time and its part of the day', async (language, words) => {
  await i18n.changeLanguage(language);
  expect(formatMoment(new Date(2023, 11, 9, 22, 45).getTime())).toMatch(words);
});
