/** Backgrounds for the sample pictures, as SVG on a canvas 1000 wide. */
import sharp from 'sharp';
import { nth } from '../context';

const SKIES = [
  ['#8ECFEA', '#EAF6F8', '#1C93C4', '#FFF3CF'],
  ['#F3A978', '#FBE6C4', '#2C7C9E', '#FFF1D0'],
  ['#5D7FB2', '#F6CDB4', '#1B5C85', '#FBD9A0'],
] as const;
const WALLS = ['#E9DFCF', '#CFE0E3', '#EBD3C3', '#DADDE6', '#D9E2D3'];

export const gradient = (id: string, stops: string[], across = false): string =>
  `<linearGradient id="${id}" x2="${Number(across)}" y2="${Number(!across)}">${stops
    .map((colour, index) => `<stop offset="${index / (stops.length - 1)}" stop-color="${colour}"/>`)
    .join('')}</linearGradient>`;

export function seaside(height: number, variant: number): string {
  const [zenith, haze, sea, sun] = nth(SKIES, variant);
  const horizon = height * 0.44;
  const swell = (share: number, rise: number, fill: string): string =>
    `<path d="M${-60 - ((variant * 130 + share * 900) % 380)} ${height * share}q190 ${-rise} 380 0t380 0 380 0 380 0V${height}H-500Z" fill="${fill}"/>`;
  return `${gradient('sky', [zenith, haze])}
    <rect width="1000" height="${horizon + 1}" fill="url(#sky)"/>
    <circle cx="${nth([800, 190, 720], variant)}" cy="${horizon * nth([0.36, 0.8, 0.95], variant)}" r="${height * 0.05 + 24}" fill="${sun}"/>
    <rect y="${horizon}" width="1000" height="${height}" fill="${sea}"/>
    ${swell(0.52, 14, '#ffffff1c')}${swell(0.6, 26, '#ffffff26')}${swell(0.69, 34, '#ffffff40')}
    ${swell(0.77, 26, '#FDFBF6')}${swell(0.8, 18, '#DCC9A4')}${swell(0.86, 12, '#EBDCBD')}`;
}

export const room = (height: number, variant: number): string => `
  <rect width="1000" height="${height}" fill="${nth(WALLS, variant)}"/>
  <path d="M620 0H1000V${height * 0.3}L330 ${height}H0V${height * 0.7}Z" fill="#ffffff38"/>
  <rect y="${height * 0.84}" width="1000" height="${height}" fill="#C7A67E"/>
  <rect y="${height * 0.84 - 22}" width="1000" height="24" fill="#FBF8F3"/>
  ${[0.88, 0.93, 0.98].map((share) => `<path d="M0 ${height * share}H1000" stroke="#00000014" stroke-width="3"/>`).join('')}`;

export const toJpeg = (height: number, drawing: string): Promise<Buffer> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="${height}">${drawing}</svg>`,
    ),
  )
    .jpeg({ quality: 92 })
    .toBuffer();

export const seaPicture = (variant: number): Promise<Buffer> => toJpeg(560, seaside(560, variant));

const EMBLEMS = [
  '<path d="M220 430q70-80 140 0t140 0 140 0 140 0M220 590q70-80 140 0t140 0 140 0 140 0"/>',
  '<path d="M500 190C650 360 640 640 570 810H430C360 640 350 360 500 190ZM500 330V690"/>',
  '<path d="M330 540a170 170 0 0 1 340 0M200 640q75-70 150 0t150 0 150 0 150 0M500 230v50M270 330l36 36M730 330l-36 36"/>',
  '<path d="M210 700C380 680 370 300 620 300q110 0 140 100C620 360 560 560 790 700Z"/>',
];

export const logoPicture = (colour: string, variant: number): Promise<Buffer> =>
  toJpeg(
    1000,
    `<rect width="1000" height="1000" fill="#FBF8F3"/>
    <g fill="none" stroke="${colour}" stroke-width="58" stroke-linecap="round" stroke-linejoin="round">${nth(EMBLEMS, variant)}</g>`,
  );
