/** Makes one hourly series out of the steps of several model runs. */
import { turnBetween } from '../../../core/geo';
import { HOUR } from '../../../core/time';
import type { Sample } from './fields';

const LONGEST_GAP_MS = 3 * HOUR;

/** The steps in order, and the hours between those that are at most three hours apart. */
function interpolate(steps: Sample[]): Sample[] {
  return steps
    .toSorted((a, b) => a.at - b.at)
    .flatMap((step, index, sorted) => {
      const next = sorted[index + 1];
      const hours = [step];
      if (!next || next.at - step.at > LONGEST_GAP_MS) return hours;
      for (let at = step.at + HOUR; at < next.at; at += HOUR) {
        const share = (at - step.at) / (next.at - step.at);
        const value = step.quantity.endsWith('Deg')
          ? (step.value + turnBetween(step.value, next.value) * share + 360) % 360
          : step.value + (next.value - step.value) * share;
        hours.push({ ...step, at, value, runAt: Math.min(step.runAt, next.runAt) });
      }
      return hours;
    });
}

/** Takes the samples of one quantity at one beach. For each hour, the newest run that has it wins. */
export function hourlySeries(samples: Sample[]): Sample[] {
  const oldestFirst = [...new Set(samples.map(({ runAt }) => runAt))].sort((a, b) => a - b);
  const runs = oldestFirst.flatMap((run) =>
    interpolate(samples.filter(({ runAt }) => runAt === run)),
  );
  return interpolate([...new Map(runs.map((sample) => [sample.at, sample])).values()]);
}
