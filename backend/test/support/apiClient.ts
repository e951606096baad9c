import supertest, { type Test } from 'supertest';

export interface ApiClient {
  get: (path: string) => Test;
  post: (path: string, body?: object) => Test;
  put: (path: string, body?: object) => Test;
  patch: (path: string, body?: object) => Test;
  delete: (path: string) => Test;
}

export function createApiClient(server: { baseUrl: string }, token?: string): ApiClient {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const createRequest = (method: keyof ApiClient, path: string): Test =>
    supertest(server.baseUrl)[method](path).set(headers);
  return {
    get: (path) => createRequest('get', path),
    post: (path, body) => createRequest('post', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path) => createRequest('delete', path),
  };
}
