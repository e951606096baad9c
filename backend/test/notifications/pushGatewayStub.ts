import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeAll, beforeEach } from 'vitest';

export const ACCEPTED_RESPONSE = { status: 200, body: { counts: 1, logs: [], success: 'ok' } };

/** What gorush answers in sync mode when APNs or FCM refuses a push. */
export function createFailureResponse(error) {
  const log = { type: 'failed-push', platform: 'ios', token: '**********', message: '', error };
  return { status: 200, body: { counts: 1, logs: [log], success: 'ok' } };
}

/** A loopback server that records each request and answers with `gateway.getResponse(token)`. */
export function setUpPushGatewayStub() {
  const gateway = {};
  let httpServer;

  beforeAll(async () => {
    const app = express().use(express.json(), ({ path, headers, body }, response) => {
      gateway.requests.push({ path, authorization: headers.authorization, notifications: body.notifications });
      const result = gateway.getResponse(body.notifications[0].tokens[0]);
      response.status(result.status).json(result.body);
    });
    httpServer = app.listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    gateway.url = `http://127.0.0.1:${httpServer.address().port}`;
  });

  beforeEach(() => {
    gateway.requests = [];
    gateway.getResponse = () => ACCEPTED_RESPONSE;
  });

  afterAll(() => once(httpServer.close(), 'close'));

  return gateway;
}
