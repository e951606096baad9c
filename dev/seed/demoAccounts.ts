import type { Flair } from '@sidelight/contracts';

export interface DemoAccount {
  displayName: string;
  bio: string;
  flair: Flair;
  /** A file name in `images/`, without its extension. */
  avatarImage?: string;
  /** Lists the account in the preview's panel. */
  role?: string;
}

export const DEMO_ACCOUNTS = {
  maya: {
    displayName: 'Maya Okafor',
    role: 'Hosts walks, and is on the live one',
    bio: 'Chasing long shadows with my dad’s old Nikon. Always last in the group, always worth it.',
    flair: {
      medium: 'both',
      cameraBrands: ['Nikon', 'Fujifilm'],
      subjects: ['Street', 'Architecture', 'Night'],
      favoriteStocks: ['Portra 400', 'HP5 Plus'],
    },
    avatarImage: 'pastel-stairs',
  },
  jon: {
    displayName: 'Jon Reyes',
    role: 'Host of the live walk',
    bio: 'I know every canal bridge in town and which way it faces at sunset.',
    flair: {
      medium: 'film',
      cameraBrands: ['Pentax'],
      subjects: ['Street', 'Harbours'],
      favoriteStocks: ['Portra 400'],
    },
  },
  zoe: {
    displayName: 'Zoe Bennett',
    role: 'New here, waiting for a spot',
    bio: 'New in Göteborg. Have tripod, will walk.',
    flair: { medium: 'both', cameraBrands: ['Canon'], subjects: ['Night'], favoriteStocks: [] },
  },
  noor: {
    displayName: 'Noor Haddad',
    bio: 'Out whenever it rains. I collect neon, puddles and late-night noodle spots.',
    flair: { medium: 'digital', cameraBrands: ['Fujifilm'], subjects: ['Night', 'Street'], favoriteStocks: [] },
    avatarImage: 'neon-alley-umbrella',
  },
  aiko: {
    displayName: 'Aiko Mori',
    bio: 'One roll per walk, no more.',
    flair: {
      medium: 'film',
      cameraBrands: ['Olympus'],
      subjects: ['Details', 'Markets'],
      favoriteStocks: ['Gold 200'],
    },
  },
  kenji: {
    displayName: 'Kenji Sato',
    bio: 'Long exposures and short coffee breaks.',
    flair: { medium: 'digital', cameraBrands: ['Sony'], subjects: ['Night', 'Architecture'], favoriteStocks: [] },
  },
  theo: {
    displayName: 'Theo Lindqvist',
    bio: 'Black and white, developed in the bathroom.',
    flair: {
      medium: 'film',
      cameraBrands: ['Leica'],
      subjects: ['Street', 'Night'],
      favoriteStocks: ['Tri-X 400'],
    },
  },
  lena: {
    displayName: 'Lena Fischer',
    bio: 'Architect on weekdays. I will stop for a good staircase.',
    flair: { medium: 'digital', cameraBrands: ['Ricoh'], subjects: ['Architecture'], favoriteStocks: [] },
  },
  priya: {
    displayName: 'Priya Nair',
    bio: 'Early starts, high places, warm flasks.',
    flair: { medium: 'both', cameraBrands: ['Hasselblad'], subjects: ['Landscape'], favoriteStocks: ['Velvia 50'] },
    avatarImage: 'rooftops-morning-fog',
  },
  ines: {
    displayName: 'Inês Duarte',
    bio: 'From Porto. Still looking for tiles.',
    flair: {
      medium: 'film',
      cameraBrands: ['Minolta'],
      subjects: ['Details', 'Street'],
      favoriteStocks: ['Ektar 100'],
    },
    avatarImage: 'ferris-wheel-long-exposure',
  },
  dev: {
    displayName: 'Dev Patel',
    bio: 'Patterns, mostly.',
    flair: { medium: 'digital', cameraBrands: ['Canon'], subjects: ['Architecture', 'Details'], favoriteStocks: [] },
    avatarImage: 'faceted-facade-dusk',
  },
  sam: {
    displayName: 'Sam Whitaker',
    bio: 'A small camera and a long stride.',
    flair: { medium: 'digital', cameraBrands: ['Ricoh'], subjects: ['Architecture'], favoriteStocks: [] },
    avatarImage: 'concrete-hall-light-shaft-bw',
  },
  camille: {
    displayName: 'Camille Roy',
    bio: 'Shop windows and the people in them.',
    flair: { medium: 'film', cameraBrands: ['Olympus'], subjects: ['Details'], favoriteStocks: ['Gold 200'] },
    avatarImage: 'arcade-long-shadows',
  },
  asa: {
    displayName: 'Åsa Sjöberg',
    bio: 'Born by the harbour and never got tired of it.',
    flair: {
      medium: 'both',
      cameraBrands: ['Hasselblad', 'Nikon'],
      subjects: ['Harbours', 'Nature'],
      favoriteStocks: ['HP5 Plus'],
    },
  },
} satisfies Record<string, DemoAccount>;

export type DemoAccountKey = keyof typeof DEMO_ACCOUNTS;

export const DEMO_ACCOUNT_ENTRIES = Object.entries(DEMO_ACCOUNTS) as [DemoAccountKey, DemoAccount][];

export function getDemoEmail(accountKey: DemoAccountKey): string {
  return `${accountKey}@example.com`;
}
