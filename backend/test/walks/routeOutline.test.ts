import { expect, it } from 'vitest';
import { createRouteOutline } from '../../src/walks/routeOutline.ts';

const START = [57.7, 11.95];
const MIDPOINT = [57.7, 11.955];
const CORNER = [57.7, 11.96];
const END = [57.71, 11.96];

it('removes a point on a straight line', () => {
  expect(createRouteOutline([START, MIDPOINT, CORNER, END])).toEqual([START, CORNER, END]);
});

it('keeps the corners of a loop', () => {
  expect(createRouteOutline([START, MIDPOINT, CORNER, END, START])).toEqual([START, CORNER, END, START]);
});

it('keeps the turning point of an out-and-back route', () => {
  expect(createRouteOutline([START, MIDPOINT, CORNER, MIDPOINT, START])).toEqual([START, CORNER, START]);
});

it('is empty for a single point', () => {
  expect(createRouteOutline([START])).toEqual([]);
});
