import type { Clock } from '../../backend/src/adapters/clock.ts';

/** Runs at real speed from any time that it is set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
