import sharp from 'sharp';

const ITEMS = [
  'Passports',
  'Walking boots',
  'Rain jackets',
  'Camera and spare battery',
  'Trail map',
  'Flask',
  'Marshmallows',
];
const TICKED_COUNT = 4;

/** A packing list, as a phone would capture it: a PNG with no camera, date or place. */
export function drawScreenshot(): Promise<Buffer> {
  const rows = ITEMS.map((item, index) => {
    const box =
      index < TICKED_COUNT
        ? '<circle r="12" fill="#e9a21b"/><path d="M-5 0l4 4 7-8" fill="none" stroke="#fff" stroke-width="2.4"/>'
        : '<circle r="11" fill="none" stroke="#b9b4a8" stroke-width="1.6"/>';
    return `<g transform="translate(42 ${340 + index * 46})">${box}<text x="26" y="6" font-size="18">${item}</text></g>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1170" height="2532" viewBox="0 0 390 844"
      font-family="Inter, Helvetica, sans-serif" fill="#26231d">
    <rect width="390" height="844" fill="#fffaf0"/>
    <text x="44" y="34" font-size="16" font-weight="600">8:12</text>
    <rect x="330" y="22" width="26" height="12" rx="4"/>
    <text x="28" y="88" font-size="17" fill="#b97800">‹ Notes</text>
    <rect x="28" y="112" width="334" height="120" rx="14" fill="#cfe6f5"/>
    <path d="M48 232l72-84 42 46 52-64 92 102z" fill="#5f86a8"/>
    <circle cx="310" cy="148" r="16" fill="#ffd36b"/>
    <text x="28" y="292" font-size="28" font-weight="700">Packing for Banff</text>
    ${rows.join('')}
    <rect x="128" y="830" width="134" height="5" rx="2.5"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
