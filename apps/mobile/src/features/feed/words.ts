import { i18n } from '../../i18n';

/** `Maya`, `Maya and Tom`, `Maya and 3 others` */
export function nameSome(names: string[]): string {
  const [first = '', second = ''] = names;
  if (names.length < 2) return first;
  if (names.length === 2) return i18n.t('feed.names.two', { first, second });
  return i18n.t('feed.names.many', { first, others: names.length - 1 });
}
