import type { LightKind, SunEvent } from '@sidelight/contracts';
import type { ColorName } from '../../config/theme.ts';
import type { IconName } from '../Icon.tsx';

export interface LightAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const LIGHT_APPEARANCES: Record<LightKind, LightAppearance> = {
  daylight: { label: 'Daylight', icon: 'partly-sunny', color: 'daylight' },
  golden_hour: { label: 'Golden hour', icon: 'sunny', color: 'goldenHour' },
  blue_hour: { label: 'Blue hour', icon: 'cloudy-night', color: 'blueHour' },
  night: { label: 'Night', icon: 'moon', color: 'bodyText' },
};

export const SUN_EVENT_APPEARANCES: Record<SunEvent['kind'], LightAppearance> = {
  sunrise: { label: 'Sunrise', icon: 'sunny', color: 'sunset' },
  sunset: { label: 'Sunset', icon: 'sunny', color: 'sunset' },
};

export const POLAR_SEASON_APPEARANCES: Record<'day' | 'night', LightAppearance> = {
  day: { label: 'Midnight sun', icon: 'sunny', color: 'sunset' },
  night: { label: 'Polar night', icon: 'moon', color: 'blueHour' },
};
