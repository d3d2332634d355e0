import { MAX_PHOTO_BYTES } from '@third-pass/protocol';
import sharp from 'sharp';
import { createJpeg, createPhotoKey } from '../../test/support/sync-builders';
import { setUpTestServer } from '../../test/support/test-server';

const server = setUpTestServer();
let token;

beforeAll(async () => {
  ({ token } = await server.signIn());
});

const postPhoto = (body, { key = createPhotoKey(), type = 'image/jpeg' } = {}) =>
  fetch(`${server.url}/media?key=${key}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': type },
    body,
  });

const createBlankImage = (edge) =>
  sharp({ create: { width: edge, height: edge, channels: 3, background: 'black' } });

test('an upload returns its key', async () => {
  const key = createPhotoKey();
  expect(await (await postPhoto(await createJpeg(), { key })).json()).toEqual({ key });
});

test('a photo of exactly 10 MB is accepted', async () => {
  const bytes = new Uint8Array(MAX_PHOTO_BYTES);
  bytes.set(await createJpeg());
  expect((await postPhoto(bytes)).status).toBe(201);
});

test.each([
  ['an empty body', async () => new Uint8Array()],
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ['a PNG', () => createBlankImage(8).png().toBuffer()],
  ['text after a JPEG signature', async () => Buffer.from('\xff\xd8\xff<html>', 'latin1')],
  ['a truncated JPEG', async () => (await createJpeg(256)).slice(0, 20_000)],
  ['a JPEG of 36 million pixels', () => createBlankImage(6_000).jpeg().toBuffer()],
])('%s is refused for its content', async (_description, createBody) => {
  expect((await postPhoto(await createBody())).status).toBe(415);
});

test('another content type is refused', async () => {
  expect((await postPhoto('{}', { type: 'application/json' })).status).toBe(415);
});

test('a key that is not a photo key is refused', async () => {
  expect((await postPhoto(await createJpeg(), { key: '../photo.jpg' })).status).toBe(400);
});
