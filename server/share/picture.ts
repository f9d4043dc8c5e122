/** A beach's next day of waves as a picture for link previews. It has no text, so it needs no fonts. */
import sharp from 'sharp';
import { DAY, startOfHour } from '../../core/time';
import { boundedQueue } from '../boundedQueue';
import type { Db } from '../db/db';
import { hoursByBeach } from '../forecast/queries';

const inTurn = boundedQueue({ atOnce: 1, waiting: 60 });

function drawing(heights: number[]): string {
  const top = Math.max(1.5, ...heights);
  const bars = heights.map((metres, index) => {
    const height = 20 + (metres / top) * 330;
    return `<rect x="${48 + index * 46}" y="${500 - height}" width="38" height="${height + 100}" rx="12" fill="#3FC1EF"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
    <rect width="1200" height="630" fill="#0A1936"/><circle cx="1010" cy="150" r="80" fill="#F4C87B"/>${bars.join('')}
    <path d="M0 530q150-60 300 0t300 0 300 0 300 0V630H0Z" fill="#0E6B93"/>
    <path d="M0 585q150 45 300 0t300 0 300 0 300 0V630H0Z" fill="#F4EEE3"/></svg>`;
}

/** Draws each beach at most once an hour. */
export function seaPictures(db: Db): (beachId: string, now: Date) => Promise<Buffer> {
  const drawn = new Map<string, { hour: number; png: Buffer }>();
  return (beachId, now) =>
    inTurn(async () => {
      const hour = startOfHour(now);
      const last = drawn.get(beachId);
      if (last?.hour === hour) return last.png;
      const hours =
        (await hoursByBeach(db, new Date(hour), new Date(hour + DAY - 1), beachId)).get(beachId) ??
        [];
      const png = await sharp(
        Buffer.from(drawing(hours.flatMap(({ waveHeightM }) => waveHeightM ?? []))),
      )
        .png()
        .toBuffer();
      drawn.set(beachId, { hour, png });
      return png;
    });
}
