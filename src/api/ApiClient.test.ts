import { ApiClient } from './ApiClient';
import { HttpError, HttpRouter } from '../../test/api/HttpRouter';

function createClient(httpAdapter, onUnauthorized = jest.fn()) {
  const services = { apiBaseUrl: 'https://api.homestretch.test', httpAdapter };
  return new ApiClient(services, { token: 'token', onUnauthorized });
}

function createFailingAdapter(fault) {
  const router = new HttpRouter();
  router.getFault = () => fault;
  return router.httpAdapter;
}

test('a path parameter is percent-encoded', async () => {
  const httpAdapter = jest.fn().mockResolvedValue({ status: 200, data: '{}' });

  await createClient(httpAdapter).get('/manuals/{model}', { path: { model: 'Row 1/B?' } });

  expect(httpAdapter.mock.calls[0][0].url).toBe('/manuals/Row%201%2FB%3F');
});

test('a request times out after 10 s', async () => {
  const httpAdapter = jest.fn().mockResolvedValue({ status: 200, data: '{}' });

  await createClient(httpAdapter).get('/me');

  expect(httpAdapter.mock.calls[0][0].timeout).toBe(10_000);
});

test.each([
  ['unreachable', 'unreachable', false],
  ['timeout', 'server_error', false],
  [new HttpError(503, 'service_unavailable'), 'service_unavailable', false],
  [new HttpError(429, 'rate_limited'), 'rate_limited', false],
  [new HttpError(401, 'unauthorized'), 'unauthorized', false],
  [new HttpError(422, 'invalid_request'), 'invalid_request', true],
])('the fault %s has code %s and isPermanent %s', async (fault, code, isPermanent) => {
  const request = createClient(createFailingAdapter(fault)).get('/me');

  await expect(request).rejects.toMatchObject({ code, isPermanent });
});

/** Answers as React Native's XMLHttpRequest does, whose JSON mode gives null for any other body. */
function createXhrAdapter(status, text) {
  return async ({ responseType }) => ({ status, data: responseType === 'json' ? null : text });
}

test.each(['<html>Log in to the Wi-Fi</html>', ''])(
  'status 200 with the body %j is a retryable failure',
  async (text) => {
    const request = createClient(createXhrAdapter(200, text)).get('/me');

    await expect(request).rejects.toMatchObject({ isPermanent: false });
  },
);

test('status 204 needs no body', async () => {
  await expect(createClient(createXhrAdapter(204, '')).delete('/me')).resolves.toBeUndefined();
});

test('a 401 is reported to the account', async () => {
  const onUnauthorized = jest.fn();
  const httpAdapter = createFailingAdapter(new HttpError(401, 'unauthorized'));

  await Promise.allSettled([createClient(httpAdapter, onUnauthorized).get('/me')]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});
