import {
  createRouteTrack,
  getElapsedFraction,
  getTrackPoint,
  isSharingWindowOpen,
  SECOND_MS,
  SERVER_TIME_HEADER,
  type FixInput,
  type PublishedWalk,
} from '@sidelight/contracts';

const STEP_INTERVAL_MS = 4 * SECOND_MS;
const WALKER_SPACING_M = 85;
/** Each walker moves back and forth around their position in the group, at up to walking speed. */
const OSCILLATION_AMPLITUDE_M = 18;
const OSCILLATION_PERIOD_MS = 90 * SECOND_MS;

interface SimulationOptions {
  baseUrl: string;
  walkId: string;
  /** Session tokens of members of the walk, the host's first. */
  tokens: string[];
}

/** Moves a group along the route through the public API, on the walk's schedule. Returns a function that stops it. */
export function startSimulatedWalkers(options: SimulationOptions): () => void {
  const abortController = new AbortController();

  function runStep(): void {
    postFixes(options, abortController.signal).catch((error: unknown) => {
      if (!abortController.signal.aborted) console.warn(`Simulated walkers could not post fixes: ${String(error)}`);
    });
  }

  runStep();
  const timer = setInterval(runStep, STEP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    abortController.abort();
  };
}

// A refusal is expected and ignored: whoever tries the demo can cancel the walk or remove a walker from it.
async function postFixes({ baseUrl, walkId, tokens }: SimulationOptions, signal: AbortSignal): Promise<void> {
  const walkUrl = `${baseUrl}/walks/${walkId}`;
  const walkResponse = await fetch(walkUrl, { headers: createHeaders(tokens[0]), signal });
  const walk = (await walkResponse.json()) as PublishedWalk;
  const now = new Date(Number(walkResponse.headers.get(SERVER_TIME_HEADER)));
  if (!walkResponse.ok || !isSharingWindowOpen(walk, now)) return;

  for (const [walkerIndex, token] of tokens.entries()) {
    const body = JSON.stringify(createFix(walk, walkerIndex, now));
    const response = await fetch(`${walkUrl}/fixes`, { method: 'POST', headers: createHeaders(token), body, signal });
    await response.body?.cancel();
  }
}

function createHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
}

/** Walkers with an odd index are behind the host, and the others ahead. */
function createFix(walk: PublishedWalk, walkerIndex: number, now: Date): FixInput {
  const track = createRouteTrack(walk.route.geometry);
  const hostDistanceM = getElapsedFraction(walk, now) * track.lengthM;
  const spacingM = Math.ceil(walkerIndex / 2) * WALKER_SPACING_M * (walkerIndex % 2 === 1 ? -1 : 1);
  const phase = (2 * Math.PI * now.getTime()) / OSCILLATION_PERIOD_MS + walkerIndex;
  const point = getTrackPoint(track, hostDistanceM + spacingM + OSCILLATION_AMPLITUDE_M * Math.sin(phase));
  return { ...point, accuracyM: 8, at: now.toISOString() };
}
