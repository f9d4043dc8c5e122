/** Draws the icons and the splash from `assets/logo.svg`: `npx tsx scripts/drawIcons.ts`. */
import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

const logo = await readFile('assets/logo.svg', 'utf8');
const disc = Buffer.from(
  '<svg width="1024" height="1024"><circle cx="512" cy="512" r="512"/></svg>',
);
const silhouette = logo.replace(
  '<defs>',
  '<style>* { fill: white } .ground { display: none }</style><defs>',
);

const draw = (svg: string): Sharp => sharp(Buffer.from(svg)).resize(1024);
const round = async (svg: string): Promise<Sharp> =>
  sharp(
    await draw(svg)
      .composite([{ input: disc, blend: 'dest-in' }])
      .toBuffer(),
  );

await draw(logo).removeAlpha().toFile('assets/icon.png');
// Android shows only the middle two thirds of an adaptive icon.
await draw(logo.replace('0 0 1024 1024', '-256 -256 1536 1536')).toFile('assets/adaptive-icon.png');
await (await round(logo)).resize(512).toFile('assets/splash.png');
await (await round(silhouette)).resize(96).toFile('assets/notification-icon.png');
await (
  await round(silhouette)
)
  .resize(512)
  .extend({ top: 256, bottom: 256, left: 256, right: 256, background: '#0000' })
  .toFile('assets/mono-icon.png');
