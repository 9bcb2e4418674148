import type { Asset } from '@hearthroll/contracts';

/** What phones and computers put in a screenshot's name. Most follow the system's language. */
const NAMES = `
  screenshot, screen capture, Bildschirmfoto, capture d'écran, captura de pantalla,
  captura de tela, captura de ecrã, schermata, istantanea schermo, schermafbeelding,
  schermafdruk, skärmavbild, skärmbild, skærmbillede, skjermbilde, näyttökuva, kuvakaappaus,
  zrzut ekranu, snímek obrazovky, snímka obrazovky, snimka zaslona, képernyőkép, képernyőfotó,
  captură de ecran, ekran görüntüsü, ekran resmi, στιγμιότυπο, снимок экрана, скриншот,
  знімок екрана, צילום מסך, لقطة شاشة, لقطة الشاشة, स्क्रीनशॉट, ภาพหน้าจอ, ภาพถ่ายหน้าจอ,
  tangkapan layar, jepretan layar, cuplikan layar, ảnh màn hình, ảnh chụp màn hình,
  スクリーンショット, 스크린샷, 截屏, 截图, 截圖, 屏幕快照, 螢幕快照, 螢幕擷取畫面`;

/** An iPhone numbers its screenshots along with its photos, but takes no photo as a PNG. */
const IPHONE_PNG = /^IMG_E?\d+( ?\(\d+\)| \d+)?\.png$/i;

/** Accents, spaces and apostrophes change on a file's way from one system to another. */
const lettersOf = (text: string) => text.normalize('NFKD').replace(/\P{L}/gu, '').toLowerCase();

const MARKERS = NAMES.split(',').map(lettersOf);

/** `isTagged`: the file says so itself, as Apple's do in every language and format. */
export function isScreenshot({ kind, fileName, exif }: Asset, isTagged = false): boolean {
  if (kind !== 'photo') return false;
  if (isTagged) return true;
  if (exif.fNumber) return false;
  const letters = lettersOf(fileName);
  return (
    MARKERS.some((marker) => letters.includes(marker)) || (IPHONE_PNG.test(fileName) && !exif.model)
  );
}
