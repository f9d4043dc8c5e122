import type { InputOf } from '../../core/api/endpoint';
import { createFlag } from '../../core/moderation/endpoints';
import { createReport } from '../../core/reports/endpoints';
import { seaPicture } from './art/scenes';
import { beachBySlug, nth, type Cast, type Stage } from './context';

type Seen = InputOf<typeof createReport>;
type Sample = [
  beach: string,
  minutesAgo: number,
  Seen['waveBand'],
  Seen['crowd'],
  Seen['wind'],
  Seen['entry'],
  comment?: string,
];

const REPORTS: Sample[] = [
  ['hilton', 430, '0_5', 'empty', 'calm', 'easy', 'קטן, אבל מספיק ללונגבורד.'],
  ['hilton', 95, '5_1', 'busy', 'cross', 'easy'],
  ['hilton', 12, '1_15', 'few', 'offshore', 'easy', 'הים עולה. סטים יפים ליד השובר.'],
  ['zvulun', 40, '5_1', 'few', 'calm', 'moderate', 'יש סחף צפונה.'],
  ['bat-galim', 150, '5_1', 'packed', 'offshore', 'hard'],
  ['hakshatot', 25, '1_15', 'few', 'cross', 'moderate', 'כמה מדוזות ליד החוף.'],
  ['dor', 200, '2plus', 'empty', 'calm', 'closed', 'ארבעה מטר, אל תבואו!'],
];

export async function seedReports({ clock }: Stage, { surfers }: Cast): Promise<void> {
  for (const [
    index,
    [slug, minutesAgo, waveBand, crowd, wind, entry, comment],
  ] of REPORTS.entries()) {
    const author = nth(surfers, index);
    const { id: beachId, lat, lng } = beachBySlug(slug);
    const photoUrl = index === 2 ? await author.upload(await seaPicture(1)) : null;
    const location = index % 5 === 1 ? null : { lat, lng };
    clock.advance(-minutesAgo);
    const { id } = await author.call(createReport, {
      params: { beachId },
      input: { waveBand, crowd, wind, entry, comment, photoUrl, location },
    });
    clock.advance(minutesAgo);
    // Something for the moderator's queue.
    if (waveBand === '2plus')
      await nth(surfers, 3).call(createFlag, {
        input: { targetType: 'report', targetId: id, reason: 'wrong' },
      });
  }
}
