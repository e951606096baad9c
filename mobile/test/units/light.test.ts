import { describeLight } from '../../src/components/light/lightDescription.ts';
import { getTimelineLabels, layOutLabels } from '../../src/components/light/timelineLabels.ts';
import { getGradientStops, getSunPosition } from '../../src/components/light/timelineLayout.ts';
import { registerDevice } from '../../src/device/device.ts';

beforeAll(() => registerDevice({ system: { is24HourClock: () => true } }));

function toInstant(time) {
  return `2027-03-06T${time}:00.000Z`;
}

/** `kindByStartTime` maps the start of each period to its kind; the last period ends at `endTime`. */
function createLight(kindByStartTime, endTime, { sunEvent, polarSeason = null }) {
  const times = [...Object.keys(kindByStartTime), endTime].map(toInstant);
  return {
    periods: Object.values(kindByStartTime).map((kind, index) => ({
      kind,
      startAt: times[index],
      endAt: times[index + 1],
      startUtcOffsetMinutes: 0,
    })),
    sunEvent: sunEvent ? { kind: sunEvent[0], at: toInstant(sunEvent[1]), utcOffsetMinutes: 0 } : null,
    polarSeason,
  };
}

const EVENING = createLight(
  { '16:00': 'daylight', '17:30': 'golden_hour', '18:22': 'blue_hour', '18:43': 'night' },
  '19:00',
  { sunEvent: ['sunset', '18:06'] },
);
const MORNING = createLight(
  { '05:30': 'night', '05:57': 'blue_hour', '06:18': 'golden_hour', '07:20': 'daylight' },
  '08:30',
  {
    sunEvent: ['sunrise', '06:34'],
  },
);
const MIDDAY = createLight({ '12:00': 'daylight' }, '15:00', { sunEvent: ['sunset', '18:06'] });
const NIGHT = createLight({ '20:00': 'night' }, '23:00', { sunEvent: ['sunset', '18:06'] });
const POLAR_DAY = createLight({ '20:00': 'golden_hour' }, '23:00', { polarSeason: 'day' });
const POLAR_NIGHT = createLight({ '12:00': 'blue_hour' }, '15:00', { polarSeason: 'night' });

it.each([
  ['Daylight, Golden hour 17:30, Sunset 18:06, Blue hour 18:22, Night', EVENING],
  ['Night, Blue hour 05:57, Sunrise 06:34, Golden hour until 07:20, Daylight', MORNING],
  ['Daylight, Sun sets at 18:06', MIDDAY],
  ['Sun set at 18:06, Night', NIGHT],
  ['Golden hour, Midnight sun No sunset', POLAR_DAY],
  ['Blue hour, Polar night No sunrise', POLAR_NIGHT],
])('labels a timeline "%s"', (expectedText, light) => {
  const texts = getTimelineLabels(light).map(({ label, detail }) => (detail ? `${label} ${detail}` : label));

  expect(texts.join(', ')).toBe(expectedText);
});

it.each([
  ['Sunset 18:06 · you’ll catch blue hour too', EVENING, '16:30', '18:30'],
  ['Sunset 18:06 · you’ll catch golden hour', EVENING, '16:30', '18:00'],
  ['Sunset 18:06 · daylight all the way', MIDDAY, '12:30', '14:30'],
  ['Sunset 18:06 · dark all the way', NIGHT, '20:30', '22:30'],
  ['Polar night · you’ll catch blue hour', POLAR_NIGHT, '12:30', '14:30'],
])('describes a time window as "%s"', (expectedText, light, startTime, endTime) => {
  const { label, detail } = describeLight(light, new Date(toInstant(startTime)), new Date(toInstant(endTime)));

  expect(`${label} · ${detail}`).toBe(expectedText);
});

it('centres the label of a sunrise under the sun', () => {
  const labels = layOutLabels(getTimelineLabels(MORNING), 360, 1);

  const { left, width } = labels.find(({ label }) => label === 'Sunrise');
  expect(left + width / 2).toBe(128);
});

it('omits night rather than blue hour from a narrow timeline', () => {
  const labels = layOutLabels(getTimelineLabels(MORNING), 246, 1);

  expect(labels.map(({ label }) => label)).toEqual(['Blue hour', 'Sunrise', 'Golden hour', 'Daylight']);
});

it('positions the sun by its time', () => {
  expect(getSunPosition(EVENING)).toBeCloseTo(0.7);
});

it('omits a sun event outside the timeline', () => {
  expect(getSunPosition(MIDDAY)).toBeNull();
});

it('gives a single period the two stops that a gradient requires', () => {
  expect(getGradientStops(NIGHT)).toHaveLength(2);
});
