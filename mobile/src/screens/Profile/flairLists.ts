import type { FlairListName } from '@sidelight/contracts';

export interface FlairList {
  name: FlairListName;
  title: string;
  /** The label of the field in which a tag is typed. */
  fieldLabel: string;
  /** Always shown as chips. */
  suggestions: string[];
  /** Shown in the sheet behind "More". */
  moreSuggestions: string[];
}

export const FLAIR_LISTS: FlairList[] = [
  {
    name: 'cameraBrands',
    title: 'Camera brands',
    fieldLabel: 'Camera brand',
    suggestions: ['Nikon', 'Fujifilm', 'Canon', 'Sony', 'Leica', 'Olympus', 'Pentax', 'Ricoh', 'Minolta', 'Hasselblad'],
    moreSuggestions: [
      'Panasonic',
      'Contax',
      'Mamiya',
      'Yashica',
      'Rollei',
      'Polaroid',
      'Voigtländer',
      'Sigma',
      'iPhone',
    ],
  },
  {
    name: 'subjects',
    title: 'Favourite subjects',
    fieldLabel: 'Subject',
    suggestions: ['Street', 'Architecture', 'Night', 'Portraits', 'Landscape', 'Nature', 'Markets', 'Details'],
    moreSuggestions: ['Harbours', 'Reflections', 'Shadows', 'Wildlife', 'Macro', 'Abstract', 'Long exposure', 'Food'],
  },
  {
    name: 'favoriteStocks',
    title: 'Favourite film stocks',
    fieldLabel: 'Film stock',
    suggestions: ['Portra 400', 'HP5 Plus', 'Gold 200', 'Tri-X 400', 'Ektar 100', 'Velvia 50', 'CineStill 800T'],
    moreSuggestions: [
      'Portra 160',
      'Portra 800',
      'UltraMax 400',
      'Superia 400',
      'Provia 100F',
      'FP4 Plus',
      'Delta 3200',
    ],
  },
];
