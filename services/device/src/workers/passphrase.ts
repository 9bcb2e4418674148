/** Runs in a process of its own: scrypt takes 128 MiB, and the word lists several more. */
import { Decrypter, Encrypter } from 'age-encryption';

/** 2^17, OWASP's figure for scrypt. age's default of 2^18 takes too long on a small board. */
const SCRYPT_LOG_N = 17;
/** zxcvbn's "safely unguessable": at least 10^8 guesses. */
const MIN_STRENGTH = 3;

export async function wrap(task: {
  passphrase: string;
  text: string;
  logN?: number;
}): Promise<string> {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(task.passphrase);
  encrypter.setScryptWorkFactor(task.logN ?? SCRYPT_LOG_N);
  return Buffer.from(await encrypter.encrypt(task.text)).toString('base64');
}

/** Null where the passphrase does not open it. */
export async function unwrap(task: { passphrase: string; base64: string }): Promise<string | null> {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(task.passphrase);
  return decrypter.decrypt(Buffer.from(task.base64, 'base64'), 'text').catch(() => null);
}

export async function isStrong(task: { password: string; knownWords: string[] }): Promise<boolean> {
  const { ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  const { dictionary, adjacencyGraphs } = await import('@zxcvbn-ts/language-common');
  const zxcvbn = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });
  return zxcvbn.check(task.password, task.knownWords).score >= MIN_STRENGTH;
}
