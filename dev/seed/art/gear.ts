/** Pictures of gear for the sample listings, each drawn in two colours around the origin. */
import { nth } from '../context';
import { gradient, room, seaside, toJpeg } from './scenes';

const PAINTS = [
  ['#FAF7F0', '#0E6B93'],
  ['#F2A541', '#FAF7F0'],
  ['#4FB8C9', '#0C2547'],
  ['#E4694E', '#FBE9C8'],
  ['#FAF7F0', '#E4694E'],
  ['#1F4E79', '#F4C87B'],
  ['#A7D3C0', '#FAF7F0'],
] as const;
const INK = '#20252E';

type Draw = (main: string, trim: string) => string;

const mirrored = (half: string): string => `${half}<g transform="scale(-1 1)">${half}</g>`;

/** A rounded body: its outline filled, then what is painted on it, then light from one side. */
const solid = (outline: string, fill: string, painted: string): string => `
  <clipPath id="body"><path d="${outline}"/></clipPath><path d="${outline}" fill="${fill}"/>
  <g clip-path="url(#body)">${painted}</g><path d="${outline}" fill="url(#light)"/>`;

const pad = (top: number, rows: number, half: number, fill = INK): string =>
  Array.from(
    { length: rows },
    (_, row) =>
      `<rect x="${-half}" y="${top + row * 30}" width="${half * 2}" height="25" rx="8" fill="${fill}"/>`,
  ).join('');

const stringer = '<path d="M0-540V540" stroke="#B58B57" stroke-width="5"/>';
const sash = (trim: string): string =>
  `<path d="M-200-60 200-220v90L-200 30ZM-200 56 200-104v22L-200 78Z" fill="${trim}"/>`;
const stripes = (trim: string): string =>
  mirrored(`<path d="M30-540h34V540H30ZM78-540h9V540h-9Z" fill="${trim}"/>`);
const fin = (
  x: number,
  y: number,
  main: string,
  trim: string,
): string => `<g transform="translate(${x} ${y})">
  <path d="M-130 130C-110-40 10-170 170-165 70-90 60 30 110 130Z" fill="${main}"/>
  <path d="M-70 130C-56 20 0-70 80-115 30-40 26 50 50 130Z" fill="${trim}"/>
  <path d="M-100 130h70v34h-70ZM10 130h70v34H10Z" fill="${INK}"/></g>`;

export const GEAR = {
  shortboard: (main, trim) =>
    solid(
      'M0-500C150-330 190 130 62 490Q0 506-62 490C-190 130-150-330 0-500Z',
      main,
      stringer + sash(trim) + pad(320, 5, 62),
    ),
  fish: (main, trim) =>
    solid(
      'M0-460C210-310 205 190 104 490Q30 460 0 400Q-30 460-104 490C-205 190-210-310 0-460Z',
      main,
      stringer + sash(trim),
    ),
  longboard: (main, trim) =>
    solid(
      'M0-530C170-530 165 200 58 505H-58C-165 200-170-530 0-530Z',
      main,
      stringer + stripes(trim),
    ),
  sup: (main, trim) => `${solid(
    'M0-520C215-440 205 260 92 500H-92C-205 260-215-440 0-520Z',
    main,
    `${pad(-60, 15, 108, trim)}
    <path d="M-70-340 84-190H-84L70-340Z" fill="none" stroke="${INK}" stroke-width="7" stroke-linejoin="round"/>`,
  )}
    <path d="M290-450V260M258-450h64" stroke="${INK}" stroke-width="17" stroke-linecap="round"/>
    <path d="M290 210C350 330 362 500 290 500S230 330 290 210Z" fill="${trim}"/>`,
  wetsuit: (main) =>
    `<path d="M0-450v-50q34-24 0-44" fill="none" stroke="#8A7355" stroke-width="9" stroke-linecap="round"/>${mirrored(`
    <path d="M-1-450H48L56-405 150-372Q196-350 210-270L268 30 212 42 136-220 112-60Q146 30 140 140L112 490H44L-1 110Z" fill="${INK}"/>
    <path d="M56-405 150-372Q196-350 210-270L218-228 136-220Q110-300-1-300V-385Z" fill="${main}"/>
    <path d="M112-60Q60-20 0-26" fill="none" stroke="#434B59" stroke-width="5"/><ellipse cx="78" cy="250" rx="36" ry="58" fill="#363D4A"/>`)}`,
  kite: (
    main,
    trim,
  ) => `${mirrored(`<path d="M400 30 70 430M400 30 0 330V470" fill="none" stroke="#5B6573" stroke-width="3"/>`)}
    ${solid('M-400 30C-450-560 450-560 400 30 300-250-300-250-400 30Z', main, mirrored(`<path d="M-1-440H70L40-100H-1ZM260-400 460-200 260-40 190-100Z" fill="${trim}"/>`))}
    <path d="M-400 30C-450-560 450-560 400 30M-80 430H80" fill="none" stroke="${INK}" stroke-width="22" stroke-linecap="round"/>`,
  fins: (main, trim) =>
    fin(-10, -150, main, trim) + fin(-190, 300, main, trim) + fin(180, 300, main, trim),
  leash: (
    main,
    trim,
  ) => `${[0, 1, 2].map((turn) => `<ellipse cx="${turn * 24 - 24}" cy="${turn * 20 - 20}" rx="${270 - turn * 12}" ry="300" fill="none" stroke="${trim}" stroke-width="17"/>`).join('')}
    <path d="M0 300V400" stroke="${INK}" stroke-width="30"/><rect x="-170" y="380" width="340" height="110" rx="40" fill="${INK}"/>
    <rect x="-90" y="412" width="180" height="46" rx="12" fill="${main}"/>`,
  bag: (_, trim) =>
    solid(
      'M0-510C220-450 220 300 120 500H-120C-220 300-220-450 0-510Z',
      '#AEB6C0',
      `<path d="M-220-520H220V-330H-220ZM-220 360H220V520H-220Z" fill="${INK}"/>
    ${sash(trim)}<path d="M120-320V350" stroke="${INK}" stroke-width="7" stroke-dasharray="6 5"/>`,
    ),
  skate: (
    main,
    trim,
  ) => `${mirrored([-250, 270].map((y) => `<rect x="104" y="${y}" width="76" height="96" rx="20" fill="${INK}"/>`).join(''))}
    ${solid('M0-420C190-400 170 330 80 480Q0 520-80 480C-170 330-190-400 0-420Z', main, stripes(trim))}`,
} satisfies Record<string, Draw>;

/** The same piece in three shots: standing, somewhere else, and from close. */
export function gearPicture(
  kind: keyof typeof GEAR,
  variant: number,
  shot: number,
): Promise<Buffer> {
  const [main, trim] = nth(PAINTS, variant);
  const scene = (variant + shot) % 2 === 0 ? seaside : room;
  const pose = nth(['rotate(4)', 'rotate(-7)', 'rotate(32) scale(1.7)'], shot);
  return toJpeg(
    1250,
    `${scene(1250, variant)}${gradient('light', ['#00000024', '#ffffff38', '#ffffff00', '#00000008', '#00000038'], true)}
    <ellipse cx="490" cy="1136" rx="230" ry="24" fill="#00000022"/>
    <g transform="translate(500 635) ${pose}">${GEAR[kind](main, trim)}</g>`,
  );
}
