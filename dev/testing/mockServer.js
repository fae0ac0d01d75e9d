import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

import { API_URL } from '../../src/config';

// A request that a test does not mock fails as it would without a network.
const server = setupServer(http.all(`${API_URL}/*`, createNetworkError));

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterEach(() => server.resetHandlers());
afterAll(() => server.close());

async function describeRequest(request, params) {
  const isJson = request.headers.get('content-type') === 'application/json';
  return {
    params,
    query: Object.fromEntries(new URL(request.url).searchParams),
    headers: Object.fromEntries(request.headers),
    body: isJson ? JSON.parse(await request.text()) : undefined,
  };
}

/**
 * Answers `route`, such as 'GET /clubs/:clubId', until the test ends or mocks it again.
 *
 * @param response A JSON body, null for 204, a result of `createErrorResponse`, or a function of
 *   the request that returns one of them.
 * @returns The array that receives each request as `{ params, query, headers, body }`.
 */
export function mockRoute(route, response) {
  const [method, path] = route.split(' ');
  const requests = [];

  server.use(
    http[method.toLowerCase()](`${API_URL}${path}`, async ({ request, params }) => {
      const description = await describeRequest(request, params);
      requests.push(description);
      return toHttpResponse(
        typeof response === 'function' ? await response(description) : response,
      );
    }),
  );
  return requests;
}

function toHttpResponse(result) {
  if (result instanceof Response) {
    return result.type === 'error' ? result : result.clone();
  }
  return result === null ? new HttpResponse(null, { status: 204 }) : HttpResponse.json(result);
}

export function createErrorResponse(status, code, details) {
  return HttpResponse.json({ code, message: code, fieldErrors: {}, ...details }, { status });
}

export function createNetworkError() {
  return HttpResponse.error();
}

/** Pass the function itself as a `response` to keep the request pending. */
export function delayForever() {
  return new Promise(() => {});
}
