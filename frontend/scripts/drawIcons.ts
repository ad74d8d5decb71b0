// Draws the app's icons into assets/. Run it after changing the mark or the accent colours.
import path from 'node:path';
import sharp from 'sharp';
import { palettes } from '../src/shared/config/tokens';

const SIDE = 1024;
const MIDDLE = SIDE / 2;

/** A road from a ring, by a stop, to a ticked delivery. One colour with holes, so that Android can tint it. */
function mark(scale: number): string {
  return `
    <mask id="mark">
      <g transform="translate(${MIDDLE} ${MIDDLE}) scale(${scale}) translate(-516 -496)"
         fill="white" stroke-linecap="round" stroke-linejoin="round">
        <path d="M300 740H654a108 108 0 0 0 0-216H362a108 108 0 0 1 0-216H680"
              fill="none" stroke="white" stroke-width="56"/>
        <circle cx="300" cy="740" r="84"/>
        <circle cx="300" cy="740" r="36" fill="black"/>
        <circle cx="508" cy="524" r="62"/>
        <circle cx="680" cy="308" r="136"/>
        <path d="M622 310l42 42 76-84" fill="none" stroke="black" stroke-width="36"/>
      </g>
    </mask>
    <rect width="${SIDE}" height="${SIDE}" fill="${palettes.light.surface}" mask="url(#mark)"/>`;
}

function ground(radius: number): string {
  return `
    <linearGradient id="ground" x1="0" y1="0" x2="1" y2="1">
      <stop stop-color="${palettes.light.accent}"/>
      <stop offset="1" stop-color="${palettes.light.action}"/>
    </linearGradient>
    <rect width="${SIDE}" height="${SIDE}" rx="${radius}" fill="url(#ground)"/>`;
}

// Android cuts its launcher and splash icons to a circle of about two thirds of their width.
const DRAWINGS = {
  icon: ground(0) + mark(1),
  'android-foreground': mark(0.7),
  'android-background': ground(0),
  badge: ground(MIDDLE) + mark(1),
};

for (const [name, shapes] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${shapes}</svg>`;
  void sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(__dirname, `../assets/${name}.png`));
}
