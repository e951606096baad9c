const MAX_ROUND_TRIP_MS = 4000;

let clockOffsetMs: number | undefined;

/** Estimates the error of the phone's clock from one response. A slow round trip is too imprecise and is ignored. */
export function synchronizeClock(serverTimeMs: number, sentAtMs: number): void {
  const roundTripMs = Date.now() - sentAtMs;
  if (Number.isNaN(serverTimeMs) || roundTripMs > MAX_ROUND_TRIP_MS) return;
  clockOffsetMs = Math.round(serverTimeMs - (sentAtMs + roundTripMs / 2));
}

export function getClockOffsetMs(): number {
  return clockOffsetMs ?? 0;
}

/** Applies an offset that an earlier process stored, unless a response has already given a newer one. */
export function restoreClockOffset(offsetMs: number): void {
  clockOffsetMs ??= offsetMs;
}

/** Converts a time of the phone's clock, by default the current one, to the server's clock. */
export function getServerTime(phoneTimeMs: number = Date.now()): Date {
  return new Date(phoneTimeMs + getClockOffsetMs());
}
