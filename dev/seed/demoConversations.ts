import type { DemoAccountKey } from './demoAccounts.ts';
import type { DemoWalkKey } from './demoWalks.ts';

type DemoMessage = [author: DemoAccountKey, minutesAgo: number, body: string];

export const DEMO_MESSAGES: Partial<Record<DemoWalkKey, DemoMessage[]>> = {
  live: [
    ['lena', 1502, 'First time with this route!'],
    ['lena', 1501, 'Is a tripod worth it?'],
    ['aiko', 1490, 'Only for the canal. I’ll bring a spare, and a flask of tea.'],
    ['maya', 9, 'Stopped for a blue tram. Don’t wait for me!'],
    ['kenji', 8, 'Classic Maya'],
    ['jon', 4, 'The canal is glowing right now'],
    ['jon', 3, 'Right at the market hall'],
  ],
  hosted: [
    ['maya', 600, 'Forecast says clear and cold. Gloves and spare batteries!'],
    ['noor', 95, 'No rain? I’ll come anyway.'],
    ['priya', 40, 'Anyone want to share the ferry over?'],
  ],
  cancelled: [['priya', 4000, 'Watching the forecast. It doesn’t look kind.']],
  ended: [
    ['maya', 7000, 'Thank you all. The album is open, film people take your time.'],
    ['theo', 2900, 'Scans are back. Adding them tonight.'],
  ],
};

export const DEMO_COMMENTS = [
  'That colour. How?',
  'Ten minutes crouched in a puddle.',
  'Worth the wet socks. Print this one!',
];
