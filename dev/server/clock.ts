import { MINUTE, toMs, type Instant } from '../../core/time';
import type { Clock } from '../../server/ports';

/** A clock that keeps ticking, and can be moved. */
export class MovableClock implements Clock {
  private aheadMs = 0;

  now(): Date {
    return new Date(Date.now() + this.aheadMs);
  }

  advance(minutes: number): void {
    this.aheadMs += minutes * MINUTE;
  }

  set(to: Instant): void {
    this.aheadMs = toMs(to) - Date.now();
  }
}
