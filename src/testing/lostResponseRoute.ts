import { createErrorResponse, NETWORK_FAILURE, type FakeRequest } from './fakeHttp';

/** A route that saves each request once by its `client_id`, as the server does, and loses its first response. */
export function createLostResponseRoute(result: object | null): (request: FakeRequest) => unknown {
  const savedBodies = new Map<string, string>();
  return ({ body }) => {
    const { client_id: clientId } = body as { client_id: string };
    const savedBody = savedBodies.get(clientId);
    if (savedBody) return savedBody === JSON.stringify(body) ? result : createErrorResponse(409, 'client_id_reused');
    savedBodies.set(clientId, JSON.stringify(body));
    return savedBodies.size === 1 ? NETWORK_FAILURE : result;
  };
}
