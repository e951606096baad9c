import { describe, expect, it } from 'vitest';
import { layOutLabels } from '../backend/streetMap/roadLabels.ts';

/** One unit is one screen point at zoom 16. */
const WORLD_SIZE = 2 ** 24;

function createRoad(name, positions, roadClass = 'street') {
  return { name, roadClass, positions };
}

describe('layOutLabels', () => {
  it('shows a label from the zoom at which it fits its street', () => {
    const labels = layOutLabels(
      [
        createRoad('Kungsgatan', [
          { x: 0, y: 0 },
          { x: 130, y: 0 },
        ]),
      ],
      WORLD_SIZE,
    );

    expect(labels).toEqual([{ text: 'Kungsgatan', roadClass: 'street', x: 65, y: 0, angleRadians: 0, minZoom: 15 }]);
  });

  it('keeps the text upright on a street that runs westwards', () => {
    const [label] = layOutLabels(
      [
        createRoad('Kungsgatan', [
          { x: 130, y: 0 },
          { x: 0, y: 0 },
        ]),
      ],
      WORLD_SIZE,
    );

    expect(label.angleRadians).toBe(0);
  });

  it('joins the ways of one street', () => {
    const junction = { x: 65, y: 0 };
    const roads = [
      createRoad('Kungsgatan', [junction, { x: 130, y: 0 }]),
      createRoad('Kungsgatan', [{ x: 0, y: 0 }, junction]),
    ];

    expect(layOutLabels(roads, WORLD_SIZE)).toMatchObject([{ x: 65, minZoom: 15 }]);
  });

  it('gives a major road priority where two labels overlap', () => {
    const roads = [
      createRoad('Kungsgatan', [
        { x: 0, y: 0 },
        { x: 1000, y: 0 },
      ]),
      createRoad(
        'Nya Allén',
        [
          { x: 0, y: 40 },
          { x: 1000, y: 40 },
        ],
        'majorRoad',
      ),
    ];

    expect(layOutLabels(roads, WORLD_SIZE)).toMatchObject([
      { text: 'Nya Allén', minZoom: 13 },
      { text: 'Kungsgatan', minZoom: 16 },
    ]);
  });
});
