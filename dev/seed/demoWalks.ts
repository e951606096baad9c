import type { WalkStatus } from '@sidelight/contracts';
import type { DemoAccountKey } from './demoAccounts.ts';
import type { DEMO_ROUTES } from './demoRoutes.ts';

/** `live` started a short while ago. Otherwise `hour` is local time, and `sunset` starts shortly before that day's. */
export type DemoStart = 'live' | { dayOffset: number; hour: number | 'sunset' };

export interface DemoWalk {
  title: string;
  description: string;
  status?: WalkStatus;
  cancellationNote?: string;
  host: DemoAccountKey;
  start: DemoStart;
  capacity: number;
  route: keyof typeof DEMO_ROUTES;
  /** A file name in `images/`, without its extension. */
  coverImage?: string;
  /** Confirmed in addition to the host. */
  confirmed?: DemoAccountKey[];
  requested?: DemoAccountKey[];
  waitlisted?: DemoAccountKey[];
  declined?: DemoAccountKey[];
  invited?: DemoAccountKey[];
  photoCount?: number;
}

export const DEMO_WALKS = {
  live: {
    title: 'Canals and market halls',
    description:
      'An easy loop inside the moat, from the old town to the fish market. We stop whenever someone sees a picture.',
    host: 'jon',
    start: 'live',
    capacity: 12,
    route: 'canals',
    coverImage: 'canal-autumn-evening',
    confirmed: ['maya', 'kenji', 'aiko', 'theo', 'lena', 'noor'],
    photoCount: 4,
  },
  open: {
    title: 'Haga at golden hour: wooden houses, cobbled lanes and sunset on the river',
    description:
      'A slow wander while the low sun rakes across the timber fronts. Ten minutes at each stop, then the river for sunset. Any camera is welcome, phones too.',
    host: 'jon',
    start: { dayOffset: 1, hour: 'sunset' },
    capacity: 12,
    route: 'haga',
    coverImage: 'arcade-long-shadows',
    confirmed: ['theo', 'kenji', 'aiko', 'ines', 'dev', 'camille', 'asa'],
    waitlisted: ['sam'],
  },
  requested: {
    title: 'Tram light trails on Avenyn',
    description: 'Long exposures at the three busiest junctions in town. Bring a tripod, or borrow my spare.',
    host: 'kenji',
    start: { dayOffset: 2, hour: 21 },
    capacity: 6,
    route: 'avenue',
    coverImage: 'tram-light-trails',
    confirmed: ['noor', 'dev', 'sam', 'lena'],
    requested: ['maya'],
  },
  hosted: {
    title: 'The harbour at blue hour',
    description:
      'Boats, piers and the last of the light. We stay for the reflections, so bring a tripod if you have one.',
    host: 'maya',
    start: { dayOffset: 3, hour: 'sunset' },
    capacity: 10,
    route: 'harbour',
    coverImage: 'suspension-bridge-blue-hour',
    confirmed: ['aiko', 'dev', 'ines', 'kenji', 'lena', 'noor', 'priya'],
    requested: ['jon', 'sam', 'zoe'],
    waitlisted: ['camille'],
    declined: ['asa'],
  },
  full: {
    title: 'Masthugget on a single roll of film',
    description: 'Thirty-six frames, one hill, no second chances. Digital is fine if you promise to count.',
    host: 'aiko',
    start: { dayOffset: 5, hour: 11 },
    capacity: 6,
    route: 'masthugget',
    confirmed: ['theo', 'ines', 'camille', 'jon', 'asa'],
    waitlisted: ['priya', 'maya', 'lena'],
  },
  confirmed: {
    title: 'Lines and shadows',
    description: 'Balconies, stairwells and glass along the old shipyards. Think in black and white.',
    host: 'lena',
    start: { dayOffset: 6, hour: 12 },
    capacity: 15,
    route: 'shipyards',
    coverImage: 'wave-balconies-bw',
    confirmed: ['maya', 'sam', 'dev', 'theo'],
  },
  invited: {
    title: 'Bridges after dark',
    description: 'Every bridge over the moat, and noodles afterwards for anyone who wants them.',
    host: 'noor',
    start: { dayOffset: 9, hour: 21 },
    capacity: 8,
    route: 'canals',
    coverImage: 'rain-window-bokeh',
    confirmed: ['kenji', 'ines'],
    invited: ['maya'],
  },
  cancelled: {
    title: 'Rooftops in the morning fog',
    description: 'Up the hill early for the view across the river.',
    status: 'cancelled',
    cancellationNote: 'There’s a storm warning for the morning. We’ll try again soon.',
    host: 'priya',
    start: { dayOffset: 7, hour: 8 },
    capacity: 8,
    route: 'masthugget',
    coverImage: 'rooftops-morning-fog',
    confirmed: ['maya', 'asa', 'aiko'],
  },
  draft: {
    title: 'Sailboats at first light',
    description: 'Still deciding how early is too early.',
    status: 'draft',
    host: 'maya',
    start: { dayOffset: 20, hour: 7 },
    capacity: 8,
    route: 'shipyards',
    coverImage: 'sailboats-dawn-mist',
  },
  ended: {
    title: 'Neon after rain',
    description: 'Wet streets double every sign. Dress for it.',
    host: 'maya',
    start: { dayOffset: -6, hour: 20 },
    capacity: 12,
    route: 'avenue',
    coverImage: 'neon-alley-umbrella',
    confirmed: ['noor', 'priya', 'jon', 'aiko', 'ines', 'dev', 'theo', 'camille'],
    photoCount: 15,
  },
  cranes: {
    title: 'Cranes against the sun',
    description: 'Silhouettes along the north bank.',
    host: 'asa',
    start: { dayOffset: -27, hour: 'sunset' },
    capacity: 10,
    route: 'shipyards',
    coverImage: 'harbour-cranes-sunset',
    confirmed: ['maya', 'noor', 'priya', 'lena', 'jon', 'kenji'],
    photoCount: 5,
  },
  stairs: {
    title: 'Stairwells and doorways',
    description: 'Looking up, mostly.',
    host: 'noor',
    start: { dayOffset: -62, hour: 13 },
    capacity: 8,
    route: 'haga',
    coverImage: 'spiral-staircase',
    confirmed: ['maya', 'priya', 'aiko', 'ines', 'sam'],
    photoCount: 4,
  },
  piers: {
    title: 'Piers in the mist',
    description: 'A quiet morning by the water.',
    host: 'jon',
    start: { dayOffset: -90, hour: 8 },
    capacity: 8,
    route: 'harbour',
    coverImage: 'pier-lamps-mist',
    confirmed: ['maya', 'noor', 'priya', 'lena'],
    photoCount: 3,
  },
  underpasses: {
    title: 'Colour under the city',
    description: 'Tunnels, tiles and whoever walks through them.',
    host: 'kenji',
    start: { dayOffset: -118, hour: 15 },
    capacity: 6,
    route: 'canals',
    coverImage: 'teal-underpass',
    confirmed: ['maya', 'noor'],
    photoCount: 3,
  },
} satisfies Record<string, DemoWalk>;

export type DemoWalkKey = keyof typeof DEMO_WALKS;

export const DEMO_WALK_ENTRIES = Object.entries(DEMO_WALKS) as [DemoWalkKey, DemoWalk][];
