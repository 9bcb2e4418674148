/** How Google Takeout names things. Google documents none of it. */
import { basename } from 'node:path';
import { fold, split } from '@hearthroll/contracts/file-names';
import { groupBy, range } from 'es-toolkit';

const SUPPLEMENT = '.supplemental-metadata';
/** What is left of a long name, in UTF-16 units, before a number and the ending are added. */
const SIDECAR_STEM_LENGTH = 46;
const MEDIA_STEM_LENGTH = 47;

const EDIT_WORDS = (
  'edited,bearbeitet,bewerkt,modifié,modificato,ha editado,editado,editada,editat,edytowane,' +
  'edytowany,upraveno,upravené,szerkesztve,redigeret,redigert,redigerad,muokattu,düzenlendi,' +
  'изменено,измененный,отредактировано,змінено,відредаговано,編集済み,수정됨,편집됨,已修改,已编辑,已編輯'
).split(',');

const YEAR_FOLDER =
  /^((photos|fotos?|foto.s|foton|fotky|fotografii|bilder|billeder|kuvat|zdjęcia|фото|снимки) (from|von|aus|de|del|dal|uit|van|från|fra|din|vuodelta|z|z roku|за|от) \d{4}( ?[гр]\.)?|\d{4} ?年(の写真|的[相照]片)|\d{4}년의? 사진)$/u;

/** `IMG_7(2)` is the third file of a folder that was called `IMG_7`. */
export function splitNumber(stem: string) {
  const number = /\(\d+\)$/.exec(stem)?.[0] ?? '';
  return { base: stem.slice(0, stem.length - number.length), number };
}

/** A sidecar's name without `.json`, and also without what is left of `.supplemental-metadata`. */
export function subjectsOfSidecar(name: string): string[] {
  const { base, number } = splitNumber(split(name).stem);
  const dot = base.lastIndexOf('.');
  const isSupplemented = dot > 0 && SUPPLEMENT.startsWith(base.slice(dot).toLowerCase());
  const subjects = isSupplemented ? [base, base.slice(0, dot)] : [base];
  return subjects.map((subject) => subject + number);
}

/** The name as a whole, and with the number that Takeout may have added moved to the end. */
function readings(name: string, change = (whole: string) => whole): string[] {
  const { stem, ending } = split(name);
  const { base, number } = splitNumber(stem);
  return number ? [change(name), change(base + ending) + number] : [change(name)];
}

/** The subjects by which a file's sidecar may go, the surest first. */
export const SUBJECTS_OF_FILE: ((name: string) => string[])[] = [
  (name) => readings(name),
  (name) =>
    ['NFC', 'NFD'].flatMap((form) =>
      readings(name, (whole) => whole.normalize(form).slice(0, SIDECAR_STEM_LENGTH)),
    ),
  (name) => readings(name, (whole) => split(whole).stem),
  // An edit that came without its original.
  (name) => {
    const edit = readEditName(name);
    return edit?.isKnown ? readings(edit.originalStem + split(name).ending) : [];
  },
];

/** `IMG_7-edited(2).jpg` may be an edit of `IMG_7(2)`, if that word is one for an edit. */
export function readEditName(name: string) {
  const { base, number } = splitNumber(split(name.normalize('NFC')).stem);
  const [, original, word] = /^(.+)-([\p{L}\p{M} ]*)$/u.exec(base) ?? [];
  if (original === undefined || word === undefined) return undefined;
  const isCut = base.length === MEDIA_STEM_LENGTH;
  const isKnown = EDIT_WORDS.some((known) =>
    isCut ? known.startsWith(fold(word)) : known === fold(word),
  );
  return { originalStem: original + number, word, isKnown };
}

/** The stem of the still whose clip this may be: `IMG_7.MP4` of `IMG_7`, `PXL_7.MP` of `PXL_7.MP`. */
export function stemOfStill(clipName: string): string | undefined {
  const { stem, ending } = split(clipName);
  if (/^\.(mp4|mov)$/i.test(ending)) return stem;
  const { base, number } = splitNumber(stem);
  return /^\.m[pv](~\d+)?$/i.test(ending) ? base + ending + number : undefined;
}

/** Most year folders have no album file, and so need not be told from albums by name. */
export const isYearFolder = (title: string) => YEAR_FOLDER.test(fold(title));

/** `metadata.json`, `métadonnées.json`, `Metadaten.json`, `метаданные.json`… */
export const isAlbumFileName = (name: string) => /^(m[eé]tad|метад|メタデータ)/u.test(fold(name));

export const isUnderTakeout = (path: string) => /(^|[\\/])takeout( \d+)?[\\/]/i.test(path);

/** The same for a folder in every part of one Takeout, whether that is still a ZIP or unpacked. */
export const withoutPartNumber = (path: string) =>
  path.replace(/(takeout-[^\\/]*-)\d{3}( ?\(\d+\))?(\.zip)?(?=[\\/])/gi, '$1');

/** A video that is too large for a ZIP comes in place of one: `MVI_7-012.MP4` is part 12. */
export function readLooseName(name: string) {
  const { stem, ending } = split(name);
  const [, original, number] = /^(.+)-(\d{3})$/.exec(stem) ?? [];
  return original ? { name: original + ending, number: Number(number) } : undefined;
}

/** The ZIPs that are lacking from a numbered run. Nothing tells whether its last one is there. */
export function missingZipNames(paths: string[], looseNames: string[] = []): string[] {
  const looseNumbers = new Set(looseNames.map((name) => readLooseName(name)?.number));
  const parts = paths.flatMap((path) => {
    const [, run, number] = /^(takeout-.*-)(\d{3})\.zip$/i.exec(basename(path)) ?? [];
    return run ? { run, number: Number(number) } : [];
  });
  return Object.entries(groupBy(parts, (part) => part.run)).flatMap(([run, present]) => {
    const numbers = present.map((part) => part.number);
    return range(1, Math.max(1, ...numbers))
      .filter((number) => !numbers.includes(number) && !looseNumbers.has(number))
      .map((number) => `${run}${String(number).padStart(3, '0')}.zip`);
  });
}
