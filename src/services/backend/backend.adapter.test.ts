import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpBackend } from './backend.adapter';

// What a proxy or a bad connection can do. The contract tests cover the server's own replies.

const getFeedFrom = async (handleRequest) => {
  const server = createServer((_request, response) => handleRequest(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createHttpBackend(`http://127.0.0.1:${server.address().port}`)
    .getFeed('2027-01-08')
    .finally(() => server.close().closeAllConnections());
};

test.each([
  ['a 502 page', (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>')],
  ['a 429', (response) => response.writeHead(429).end()],
  ['a dropped connection', (response) => response.destroy()],
  ['a reply that breaks off', (response) => response.write('[{"id":', () => response.destroy())],
  ['a 200 that is not JSON', (response) => response.end('<h1>Hotel Wi-Fi</h1>')],
])('%s means unavailable', async (_description, handleRequest) => {
  await expect(getFeedFrom(handleRequest)).rejects.toMatchObject({ reason: 'unavailable' });
});

test('a server that never answers times out as unavailable', async () => {
  const signal = AbortSignal.timeout(50);
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(signal);
  await expect(getFeedFrom(() => {})).rejects.toMatchObject({ reason: 'unavailable' });
});
