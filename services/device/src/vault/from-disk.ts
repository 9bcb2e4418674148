/** Opens keys from one disk, for when there is no device of theirs to ask. */
import { Decrypter } from 'age-encryption';
import { noop } from 'es-toolkit';
import type { Folder } from '../disks/folder';
import { type PassphraseKind, paths } from '../disks/paths';
import type { unwrap } from '../workers/passphrase';
import { AccountKey, IDENTITY } from './account-key';
import { tlsSchema, withId } from './device-key';

/** A password or code whose change was never finished opens it too. */
export async function openAccountKey(
  folder: Folder,
  accountId: string,
  { proof, secret }: { proof: PassphraseKind; secret: string },
  runUnwrap: typeof unwrap,
): Promise<AccountKey | undefined> {
  const kept = paths.passphraseWrap(accountId, proof);
  for (const path of [kept, kept.replace(/age$/, 'new.age')]) {
    const wrap = await folder.read(path).catch(noop);
    const identity =
      wrap && (await runUnwrap({ passphrase: secret, base64: wrap.toString('base64') }));
    if (identity) return AccountKey.of(identity.trim());
  }
  return undefined;
}

/** The device's key, and with it the owner's choices. Undefined if this key does not open them. */
export async function openDeviceBackup(folder: Folder, ownerKey: AccountKey) {
  const decrypter = new Decrypter();
  decrypter.addIdentity(ownerKey[IDENTITY]);
  const bytes = await folder.read(paths.deviceKey).catch(noop);
  const text = bytes && (await decrypter.decrypt(bytes, 'text').catch(noop));
  if (!text) return undefined;
  const { key, cert, ...choices } = tlsSchema.loose().parse(JSON.parse(text));
  return { deviceKey: withId({ key, cert }), choices };
}
