import type { MilestoneKey } from '@sidelight/contracts';

export interface CanisterDesign {
  label: string;
  labelFontSize: number;
  speed: string;
  /** `primary` fills the body and the label's text; `secondary` the top band and the speed. */
  palette: { primary: string; secondary: string; accent: string; cap: string; glow: string };
}

const BLACK_CAP = '#2B2E36';
const STEEL_CAP = '#AEB5C0';

export const CANISTER_DESIGNS: Record<MilestoneKey, CanisterDesign> = {
  walk_1: {
    label: 'GOLD',
    labelFontSize: 27,
    speed: '200',
    palette: { primary: '#FFBE1A', secondary: '#4A2106', accent: '#F2661D', cap: BLACK_CAP, glow: '#FFBE1A' },
  },
  walk_2: {
    label: 'HP5 PLUS',
    labelFontSize: 18,
    speed: '400',
    palette: { primary: '#F1F2EE', secondary: '#1B1E23', accent: '#1FA35B', cap: BLACK_CAP, glow: '#F1F2EE' },
  },
  walk_5: {
    label: 'SUPERIA',
    labelFontSize: 20,
    speed: '400',
    palette: { primary: '#067845', secondary: '#F3FBEA', accent: '#FF5F52', cap: BLACK_CAP, glow: '#17C47F' },
  },
  walk_10: {
    label: 'TRI-X',
    labelFontSize: 27,
    speed: '400',
    palette: { primary: '#24262C', secondary: '#FFDB4D', accent: '#8B93A1', cap: STEEL_CAP, glow: '#FFDB4D' },
  },
  walk_25: {
    label: 'PORTRA',
    labelFontSize: 21,
    speed: '400',
    palette: { primary: '#F9C4A4', secondary: '#4C2585', accent: '#FFF6EA', cap: STEEL_CAP, glow: '#F9C4A4' },
  },
  walk_50: {
    label: 'VELVIA',
    labelFontSize: 23,
    speed: '50',
    palette: { primary: '#1A46D1', secondary: '#DDF6FF', accent: '#17C47F', cap: STEEL_CAP, glow: '#3B66F0' },
  },
  walk_100: {
    label: 'KODACHROME',
    labelFontSize: 12.8,
    speed: '64',
    palette: { primary: '#BC161C', secondary: '#FFEFC2', accent: '#33100C', cap: '#D8A93F', glow: '#DC3238' },
  },
  secret: {
    label: 'AEROCHROME',
    labelFontSize: 12.8,
    speed: 'IR',
    palette: { primary: '#FF5CA8', secondary: '#35062C', accent: '#6FF3DE', cap: '#B7A4EE', glow: '#FF5CA8' },
  },
};
