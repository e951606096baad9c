export const CANISTER_WIDTH = 200;
export const CANISTER_HEIGHT = 240;
/** The body is left of the view box's centre, because the film leader extends to its right. */
export const BODY_CENTER_X = 66;

/** A hole of 7 x 11, to cut from a path with `fillRule="evenodd"`. */
export function getPerforationPath(left: number, top: number): string {
  return `M${left + 2} ${top}h3a2 2 0 0 1 2 2v7a2 2 0 0 1 -2 2h-3a2 2 0 0 1 -2 -2v-7a2 2 0 0 1 2 -2z`;
}

export const CANISTER_PATHS = {
  leader: [
    'M124 61H191a8 8 0 0 1 8 8V130a8 8 0 0 1 -8 8H184C168 138 163 148 162 166L161 200Q160.5 207 154 207H124Z',
    ...[134, 147, 160, 173, 186].map((left) => getPerforationPath(left, 68)),
    ...[134, 147].map((left) => getPerforationPath(left, 189)),
  ].join(''),
  bottomCap: 'M6 211A60 10 0 0 1 126 211V223A60 10 0 0 1 6 223Z',
  body: 'M10 48H122V212A56 9 0 0 1 10 212Z',
  wedge: 'M10 96H122V130C102 132 40 122 10 103Z',
  band: 'M10 48H122V98A56 9 0 0 1 10 98Z',
  capShadow: 'M10 48H122V53A56 8.5 0 0 1 10 53Z',
  topCap: 'M6 37H126V48A60 10 0 0 1 6 48Z',
  spool: 'M43 11H89V36A23 4.5 0 0 1 43 36Z',
};
