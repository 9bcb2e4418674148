import { createPhone, fault, sha256 } from '../../backup/__tests__/phone';

export const signal = new AbortController().signal;
export const idsOf = (entries) => entries.map(({ item }) => item.localId).sort();
export const reasonsOf = (stayers) =>
  Object.fromEntries(stayers.map(({ item, reason }) => [item.localId, reason]));

/** A phone whose person agrees to every prompt. */
export function createFreeablePhone() {
  const phone = createPhone();
  const prompts = [];

  const portsFor = (session, backup) => ({
    session,
    backup,
    files: phone.files,
    photos: {
      list: async (query) => structuredClone(await phone.source.list(query)),
      inspect: async (localIds) =>
        phone.roll
          .filter(({ localId }) => localIds.includes(localId))
          .map((item) => ({ isRemovable: true, hasUnlistedFiles: false, ...item })),
      async measure(ref, options) {
        await phone.beforePrepare(ref, options);
        const bytes = phone.contents.get(ref);
        if (!bytes) throw fault('FILE_MISSING');
        return { size: bytes.length, sha256: sha256(bytes) };
      },
    },
    untilInFront: async () => {},
    async askToRemove(localIds) {
      prompts.push(localIds);
      for (const localId of localIds) phone.remove(localId);
      return true;
    },
  });
  return Object.assign(phone, { prompts, portsFor });
}
