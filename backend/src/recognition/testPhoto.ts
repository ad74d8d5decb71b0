import sharp from 'sharp';

export interface PhotoOptions {
  /** `list`: one address a line. `labels`: a sheet of parcel labels. `table`: name, street and town columns. */
  layout: 'list' | 'labels' | 'table';
  tiltDegrees: number;
  font: string;
  /** Picks other names and numbers. */
  seed: number;
}

const STREETS = [
  'Alder',
  'Brindle',
  'Copper',
  'Dunnock',
  'Elmshade',
  'Foxglove',
  'Gorse',
  'Heron',
  'Juniper',
  'Kestrel',
  'Larkspur',
];
const KINDS = ['Street', 'Road', 'Avenue', 'Lane', 'Court', 'Drive', 'Way'];
const TOWNS = [
  'Springfield, IL 62704',
  'Towson, MD 21204',
  'Amherst, MA 01002',
  'Reno, NV 89509',
  'Salem, OR 97301',
];
const NAMES = [
  'Orla Penwick',
  'Tobin Marrow',
  'Ines Calloway',
  'Maud Ferrow',
  'Emrys Toller',
  'Hesper Vane',
];
const [WIDTH, HEIGHT] = [3000, 4000];
const COUNT = 20;
const TURNED_RIGHT = 6;

/** A 12-megapixel photo of 20 addresses: tilted, half in shadow, grainy, and stored on its side as phones do. */
export async function photographAddresses({
  layout,
  tiltDegrees,
  font,
  seed,
}: PhotoOptions): Promise<{ jpeg: Buffer; addresses: string[] }> {
  const entries = Array.from({ length: COUNT }, (_, index) => {
    const pick = index + seed * COUNT;
    const street = `${((pick * 397) % 1900) + 3} ${STREETS[pick % STREETS.length]} ${KINDS[pick % KINDS.length]}`;
    return [
      NAMES[pick % NAMES.length],
      street,
      TOWNS[(pick * 3) % TOWNS.length],
    ];
  });
  const texts = entries.flatMap((entry, index) => {
    if (layout === 'list')
      return [text(420, 600 + index * 150, entry.slice(1).join(', '))];
    if (layout === 'table')
      return entry.map((cell, column) =>
        text([330, 1000, 1900][column], 600 + index * 150, cell)
      );
    return entry.map((line, row) =>
      text(420 + (index % 2) * 1200, 520 + (index >> 1) * 320 + row * 74, line)
    );
  });
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="shade" x1="0" y1="0" x2="1" y2="0.6">
      <stop offset="0.42" stop-opacity="0"/><stop offset="0.5" stop-opacity="0.5"/><stop offset="1" stop-opacity="0.68"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="#6b5138"/>
    <g transform="rotate(${tiltDegrees} ${WIDTH / 2} ${HEIGHT / 2})" font-family="${font}" font-size="58" fill="#2a2a2e">
      <rect x="180" y="200" width="2640" height="3620" fill="#efece2"/>
      ${text(420, 370, 'Tuesday deliveries')}${texts.join('')}
    </g>
    <rect width="100%" height="100%" fill="url(#shade)"/>
  </svg>`;
  const raw = { width: WIDTH, height: HEIGHT, channels: 3 } as const;
  const pixels = await sharp(Buffer.from(page))
    .removeAlpha()
    .blur(1.4)
    .raw()
    .toBuffer();
  addGrain(pixels, seed);
  const jpeg = await sharp(pixels, { raw })
    .rotate(-90)
    .withMetadata({ orientation: TURNED_RIGHT })
    .jpeg({ quality: 85 })
    .toBuffer();
  return { jpeg, addresses: entries.map((entry) => entry.slice(1).join(', ')) };
}

function text(x: number, y: number, words: string): string {
  return `<text x="${x}" y="${y}">${words}</text>`;
}

function addGrain(pixels: Buffer, seed: number): void {
  let state = seed + 1;
  for (let at = 0; at < pixels.length; at++) {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    pixels[at] = Math.max(0, Math.min(255, pixels[at] + (state >> 27)));
  }
}
