/** Where everything lies on a disk. No path holds anything but ids. */
export type PictureName = 'thumbnail' | 'preview';
export type PassphraseKind = 'password' | 'recovery';

const accounts = 'accounts';
const spread = (id: string) => `${id.slice(0, 2)}/${id}`;

export const paths = {
  label: 'disk.json',
  deviceKey: 'device.age',
  accounts,
  passphraseWrap: (account: string, kind: PassphraseKind) =>
    `${accounts}/${account}/keys/${kind}.age`,
  phoneWrap: (account: string, phoneId: string) => `${accounts}/${account}/keys/phone-${phoneId}`,
  incoming: (account: string, fileId: string) => `${accounts}/${account}/incoming/${fileId}`,
  rekeyed: (account: string, fileId: string) => `${accounts}/${account}/incoming/${fileId}.new`,
  original: (account: string, fileId: string) =>
    `${accounts}/${account}/originals/${spread(fileId)}.age`,
  picture: (account: string, fileId: string, name: PictureName) =>
    `${accounts}/${account}/derived/${spread(fileId)}.${name}`,
  playback: (account: string, fileId: string) =>
    `${accounts}/${account}/derived/${spread(fileId)}.playback`,
  feedCopy: (account: string, name = '') => `${accounts}/${account}/feed/${name}`,
  catalog: (account: string, name = '') => `${accounts}/${account}/catalog/${name}`,
};
