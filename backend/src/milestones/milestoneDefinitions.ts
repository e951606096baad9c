import type { MilestoneDefinition } from '@sidelight/contracts';

export const MILESTONE_DEFINITIONS: MilestoneDefinition[] = [
  {
    key: 'walk_1',
    threshold: 1,
    stockName: 'Kodak Gold 200',
    shortName: 'Gold 200',
    storyTitle: 'The family-album film',
    story:
      'Before digital, amateurs bought Gold by the armful, and its warm tones are how many families remember themselves. It descends from a Kodacolor of the 1980s. Expose it two stops under or three over and you still get a picture, which makes it a kind place to start.',
    facts: [
      { label: 'Speed', value: 'ISO 200' },
      { label: 'Film', value: 'Colour negative' },
      { label: 'Process', value: 'C-41' },
    ],
  },
  {
    key: 'walk_2',
    threshold: 2,
    stockName: 'Ilford HP5 Plus',
    shortName: 'HP5 Plus',
    storyTitle: 'It started on glass',
    story:
      'In 1879 Alfred Harman began making plates at his home in Ilford. His company’s Hypersensitive Panchromatic line, HP for short, appeared on glass in 1931, moved to rolls in 1935 and became HP5 Plus in 1989. When the light fades, push it to 1600 and keep walking.',
    facts: [
      { label: 'Speed', value: 'ISO 400' },
      { label: 'Film', value: 'Black and white' },
      { label: 'Since', value: '1989' },
    ],
  },
  {
    key: 'walk_5',
    threshold: 5,
    stockName: 'Fujifilm Superia X-TRA 400',
    shortName: 'Superia',
    storyTitle: 'The everyday, in green',
    story:
      'Superia was made for ordinary cameras and ordinary days, and gave them a look of their own: cool greens, a touch of magenta and grain you can just see. It stayed on sale in Japan after it left North American shelves, and was discontinued in 2024. This roll is yours to keep.',
    facts: [
      { label: 'Speed', value: 'ISO 400' },
      { label: 'Film', value: 'Colour negative' },
      { label: 'Process', value: 'C-41' },
    ],
  },
  {
    key: 'walk_10',
    threshold: 10,
    stockName: 'Kodak Tri-X 400',
    shortName: 'Tri-X 400',
    storyTitle: 'The grain of the news',
    story:
      'Tri-X reached 35 mm in 1954, and a fast film in a hand-held camera changed how the news was photographed. Don McCullin used it for his shell-shocked soldier in Vietnam, and Sebastião Salgado in the gold mines of Brazil. With special development it goes as far as 3200.',
    facts: [
      { label: 'Speed', value: 'ISO 400' },
      { label: 'Film', value: 'Black and white' },
      { label: 'Code', value: '400TX' },
    ],
  },
  {
    key: 'walk_25',
    threshold: 25,
    stockName: 'Kodak Portra 400',
    shortName: 'Portra 400',
    storyTitle: 'Made for people',
    story:
      'Portra arrived in 1998 for portraits and weddings, with fine grain and a way with skin. In 2010 Kodak replaced its natural and vivid versions with a single 400 that borrows from its cinema films. Give it two extra stops of light and the colours turn pastel.',
    facts: [
      { label: 'Speed', value: 'ISO 400' },
      { label: 'Film', value: 'Colour negative' },
      { label: 'Grain', value: 'Fine' },
    ],
  },
  {
    key: 'walk_50',
    threshold: 50,
    stockName: 'Fujifilm Velvia 50',
    shortName: 'Velvia 50',
    storyTitle: 'Colour, turned all the way up',
    story:
      'Slow, saturated and strict about metering, Velvia came out in 1990 and decided how landscapes would look for the rest of the decade. It was twice as fast as its rival, Kodachrome 25, and far simpler to develop. When it was withdrawn, photographers asked for it until it came back.',
    facts: [
      { label: 'Speed', value: 'ISO 50' },
      { label: 'Film', value: 'Colour slide' },
      { label: 'Process', value: 'E-6' },
    ],
  },
  {
    key: 'walk_100',
    threshold: 100,
    stockName: 'Kodachrome 64',
    shortName: 'Kodachrome',
    storyTitle: 'Invented by two musicians',
    story:
      'Leopold Mannes and Leopold Godowsky Jr. made the first Kodachrome, out in 1935: monochrome in the camera, colour after the lab. Paul Simon sang about it. Steve McCurry shot “Afghan Girl” on it, and was given the last roll made. Processing ended in Kansas in 2010.',
    facts: [
      { label: 'Speed', value: 'ISO 64' },
      { label: 'Dyes', value: 'Added at the lab' },
      { label: 'Until', value: '2009' },
    ],
  },
  {
    key: 'secret',
    threshold: null,
    stockName: 'Kodak Aerochrome',
    shortName: 'Aerochrome',
    storyTitle: 'The film that finds hidden things',
    story:
      'Its roots are in the 1940s, when Kodak worked with the US military on a film that could expose camouflage. It sees infrared, so living leaves come out pink and crimson. Richard Mosse took it to the Congo for his series Infra. It seems you have an eye for hidden things too.',
    facts: [
      { label: 'Sees', value: 'Infrared' },
      { label: 'Film', value: 'False-colour slide' },
      { label: 'Filter', value: 'Yellow' },
    ],
  },
];

/** Replaces the secret's definition until it is earned. */
export const LOCKED_SECRET_DEFINITION: MilestoneDefinition = {
  key: 'secret',
  threshold: null,
  stockName: 'Secret canister',
  shortName: 'Secret',
  storyTitle: 'No walk will earn this one',
  story: 'One canister is hidden somewhere in Sidelight. It goes to people who read the small print, again and again.',
  facts: [],
};
