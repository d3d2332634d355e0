import { fetch as expoFetch } from 'expo/src/winter/fetch/fetch';
import { createHttpBackend } from './backend.adapter';

// On a phone, the global fetch is Expo's. It runs here over stand-ins for its native classes.
const mockStartRequest = jest.fn();
let mockReply;

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  class NativeResponse {
    get status() {
      return mockReply.status;
    }
    async text() {
      return mockReply.body;
    }
    async arrayBuffer() {
      return mockReply.body.buffer;
    }
    addListener() {
      return { remove: () => {} };
    }
  }
  class NativeRequest {
    start = mockStartRequest;
    cancel() {}
  }
  return { ExpoFetchModule: { NativeRequest, NativeResponse } };
});

const KEY = '00000000-0000-4000-8000-000000000000.jpg';
const BYTES = new Uint8Array([0xff, 0xd8, 0x00, 0x80]);

const backend = createHttpBackend('https://api.example.com');

beforeEach(() => {
  globalThis.fetch = expoFetch;
});

test('a photo reaches the native request as its bytes, with the token', async () => {
  mockReply = { status: 201 };
  await backend.uploadPhoto('token', KEY, BYTES);

  const [url, { method, headers }, body] = mockStartRequest.mock.lastCall;
  expect([method, url]).toEqual(['POST', `https://api.example.com/media?key=${KEY}`]);
  expect(Object.fromEntries(headers)).toEqual({
    authorization: 'Bearer token',
    'content-type': 'image/jpeg',
  });
  expect(body).toEqual(BYTES);
});

test('a photo is downloaded as its bytes', async () => {
  mockReply = { status: 200, body: BYTES };
  expect(await backend.downloadPhoto('token', KEY)).toEqual(BYTES);
});

test("a refusal carries the server's message", async () => {
  mockReply = { status: 401, body: '{"message":"Sign in again."}' };
  await expect(backend.getMediaStatus('token')).rejects.toMatchObject({
    reason: 'unauthorized',
    message: 'Sign in again.',
  });
});

test('a native network error means unavailable', async () => {
  mockStartRequest.mockRejectedValueOnce(new Error('The connection appears to be offline.'));
  await expect(backend.getFeed('2027-01-08')).rejects.toMatchObject({ reason: 'unavailable' });
});
