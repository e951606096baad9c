import { createApiClient } from '../support/apiClient.ts';
import { readImageFixture } from '../support/imageFixtures.ts';
import { connectTestSocket } from '../support/testSocket.ts';

/** A socket error has no status; these are the statuses that the same errors have over HTTP. */
const STATUSES_BY_ERROR_CODE = {
  VALIDATION_FAILED: 400,
  UNAUTHENTICATED: 401,
  NOT_A_MEMBER: 403,
  WALK_NOT_FOUND: 404,
  INTERNAL_ERROR: 500,
};

const toText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

export function createValidInput(call, scenario) {
  const parameterNames = Array.from(call.name.matchAll(/\/:(\w+)/g), (match) => match[1]);
  const parameters = Object.fromEntries(parameterNames.map((name) => [name, scenario.ids[name]]));
  return { parameters, query: call.query ?? {}, ...(call.getBody && { body: call.getBody(scenario) }) };
}

async function emitEvent({ server, actor }, eventName, payload) {
  let socket;
  try {
    socket = await connectTestSocket(server, actor);
    const result = await socket.emitWithAck(eventName, payload);
    return { status: result.error ? STATUSES_BY_ERROR_CODE[result.error.code] : 200, body: result.error ?? result };
  } catch (error) {
    // The server closes the connection of an event that is over its size limit.
    return { status: socket ? 413 : STATUSES_BY_ERROR_CODE[error.data?.code], body: error.data };
  } finally {
    socket?.close();
  }
}

/** Makes the call as the scenario's actor. Resolves with `{ status, body }` for a route and for a socket event. */
export function sendCall(call, scenario, { parameters, query, body } = createValidInput(call, scenario)) {
  const [method, pathPattern] = call.name.split(' ');
  if (method === 'EMIT') return emitEvent(scenario, pathPattern, body);

  const path = pathPattern
    .replace(/[{}]/g, '')
    .replace(/:(\w+)/g, (_, name) => encodeURIComponent(toText(parameters[name]).toWellFormed()));
  const queryEntries = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, toText(item)]),
  );
  const client = createApiClient(scenario.server, scenario.actor.token);
  const request = client[method.toLowerCase()](`${path}?${new URLSearchParams(queryEntries)}`);
  if (!call.isUpload) return body === undefined ? request : request.type('json').send(JSON.stringify(body));

  for (const [name, value] of Object.entries(typeof body === 'object' ? { ...body } : {}))
    request.field(name, toText(value));
  return request.attach('file', readImageFixture('quadrants.jpg'), 'photo.jpg');
}
