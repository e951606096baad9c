import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

type GradientStop = [offset: number, color: string, opacity?: number];

const GRADIENT_STOPS = {
  cylinder: [
    [0, 'black', 0.32],
    [0.06, 'black', 0],
    [0.061, 'white', 0],
    [0.12, 'white', 0.4],
    [0.17, 'white', 0.14],
    [0.4, 'white', 0],
    [0.55, 'black', 0],
    [0.82, 'black', 0.18],
    [0.96, 'black', 0.48],
    [1, 'black', 0.32],
  ],
  metal: [
    [0, 'black', 0.3],
    [0.05, 'black', 0],
    [0.051, 'white', 0],
    [0.14, 'white', 0.62],
    [0.24, 'white', 0.14],
    [0.45, 'white', 0],
    [0.451, 'black', 0],
    [0.86, 'black', 0.48],
    [0.95, 'black', 0.1],
    [1, 'black', 0.3],
  ],
  capFace: [
    [0, 'white', 0.42],
    [1, 'white', 0.06],
  ],
  film: [
    [0, '#24120A'],
    [0.3, '#5C3219'],
    [0.66, '#9C6135'],
    [1, '#6B3B1E'],
  ],
  lockedBody: [
    [0, '#262933'],
    [0.13, '#343845'],
    [0.4, '#282B36'],
    [1, '#1E2028'],
  ],
  lockedCap: [
    [0, '#30343F'],
    [0.14, '#454A5A'],
    [0.4, '#333744'],
    [1, '#262933'],
  ],
} satisfies Record<string, GradientStop[]>;

export function HorizontalGradient({ id, name }: { id: string; name: keyof typeof GRADIENT_STOPS }): ReactElement {
  const stops: GradientStop[] = GRADIENT_STOPS[name];
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
      {stops.map(([offset, color, opacity = 1]) => (
        <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
      ))}
    </LinearGradient>
  );
}
