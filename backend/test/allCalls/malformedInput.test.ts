import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../support/cursors.ts';
import { createTestUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { API_CALLS } from './apiCalls.ts';
import { createCallScenario } from './callScenario.ts';
import { createValidInput, sendCall } from './callSender.ts';

const server = setUpTestServer({ hasMapData: true });

const RANDOM_SEED = 20270108;
const RANDOM_RUN_COUNT = 25;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const MALFORMED_VALUES = [
  ...[undefined, null, true, [], {}, ['a', 'b']],
  ...['', 'not-an-id', UNKNOWN_ID, 'a\0b', 'a\ud83d', "'; -- %_\\ & | ! :*", 'x'.repeat(3000)],
  ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, 'NaN', 'Infinity'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '+275760-09-13T00:00:00Z', '2027-02-30T25:00'],
];

const malformedValue = fc.constantFrom(...MALFORMED_VALUES);
const randomValue = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  malformedValue.map(encodeCursor),
  malformedValue.map((time) => encodeCursor({ time, id: UNKNOWN_ID })),
);

/** The key path of every value nested in `value`. Of an array, only the first element is followed. */
function listKeyPaths(value) {
  if (typeof value !== 'object') return [];
  const entries = Array.isArray(value) ? [[0, value[0]]] : Object.entries(value);
  return entries.flatMap(([key, child]) => [[key], ...listKeyPaths(child).map((keyPath) => [key, ...keyPath])]);
}

function replaceValue(input, keyPath, value) {
  const copy = structuredClone(input);
  keyPath.slice(0, -1).reduce((parent, key) => parent[key], copy)[keyPath.at(-1)] = value;
  return copy;
}

describe.each(API_CALLS.filter(({ name, query, getBody }) => name.includes('/:') || query || getBody))(
  '$name',
  (call) => {
    it('returns no server error for any value of any field', async () => {
      const scenario = await createCallScenario(server, 'host', call);
      const keyPaths = listKeyPaths(createValidInput(call, scenario)).filter(
        (keyPath) => keyPath.length > 1 || keyPath[0] === 'body',
      );
      const examples = keyPaths.flatMap((keyPath) => MALFORMED_VALUES.map((value) => [keyPath, value]));

      const property = fc.asyncProperty(fc.constantFrom(...keyPaths), randomValue, async (keyPath, value) => {
        const { status } = await sendCall(
          call,
          scenario,
          replaceValue(createValidInput(call, scenario), keyPath, value),
        );
        expect(status).toBeLessThan(500);
      });

      await fc.assert(property, { seed: RANDOM_SEED, examples, numRuns: examples.length + RANDOM_RUN_COUNT });
    });
  },
);

it.each(API_CALLS.filter(({ getBody, isUpload }) => getBody && !isUpload))(
  '$name refuses an oversized body',
  async (call) => {
    const scenario = await createCallScenario(server, 'host', call);
    const input = replaceValue(createValidInput(call, scenario), ['body', 'padding'], 'x'.repeat(100_000));

    const { status } = await sendCall(call, scenario, input);

    expect(status).toBe(413);
  },
);

it('refuses a body that is not JSON', async () => {
  const user = await createTestUser(server);

  const response = await user.patch('/me').type('json').send('{"bio":');

  expect(response.body.code).toBe('MALFORMED_REQUEST');
});

it('refuses a path with invalid percent-encoding', async () => {
  const user = await createTestUser(server);

  const response = await user.get('/walks/%E0%A4');

  expect(response.body.code).toBe('MALFORMED_REQUEST');
});
