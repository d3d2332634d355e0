import sharp from 'sharp';
import { loadHeadlessSkia } from '../../../dev/headless-skia';
import {
  buildSharedItem,
  buildSharedItems,
  buildSharedShave,
} from '../../../test/support/shared-shave';
import { createRenderer } from './create-renderer';

let skiaModule;
let renderImage;

beforeAll(async () => {
  const headless = await loadHeadlessSkia();
  skiaModule = headless.skiaModule;
  renderImage = createRenderer(skiaModule, headless.typefaces);
});

afterEach(() => jest.restoreAllMocks());

const renderShave = (fields = {}, photoBytes = null) =>
  renderImage({
    shave: buildSharedShave(buildSharedItems(2), fields),
    photoBytes,
    allowsCrop: true,
  });

const renderName = (name) => renderShave({ items: [buildSharedItem('razor', name)] });

const countDistinctImages = (images) => new Set(images.map(({ jpegBase64 }) => jpegBase64)).size;

const decodeImage = ({ jpegBase64 }) => sharp(Buffer.from(jpegBase64, 'base64'));

const createRedPhoto = () =>
  sharp({ create: { width: 400, height: 300, channels: 3, background: '#ff0000' } })
    .jpeg()
    .toBuffer();

test.each([1, 14, 50])('%i items give a 1080x1350 JPEG', async (itemCount) => {
  const metadata = await decodeImage(
    renderShave({ items: buildSharedItems(itemCount) }),
  ).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1080, height: 1350 });
});

test('the photo fills the picture with nothing drawn over it', async () => {
  const image = renderShave({}, await createRedPhoto());
  const redValues = await decodeImage(image)
    .extract({ left: 0, top: 160, width: 1080, height: 700 })
    .extractChannel('red')
    .raw()
    .toBuffer();
  expect(image.hasPhoto).toBe(true);
  expect(redValues.every((value) => value > 250)).toBe(true);
});

test.each([
  ['has no header', (bytes) => bytes.subarray(100)],
  ['is truncated', (bytes) => bytes.subarray(0, -100)],
  ['is empty', () => new Uint8Array()],
])('a photo file that %s gives the image without a photo', async (_description, corruptFile) => {
  const image = renderShave({}, corruptFile(await createRedPhoto()));
  expect(image.hasPhoto).toBe(false);
  expect(countDistinctImages([image, renderShave()])).toBe(1);
});

test.each([
  ['rating', [null, 0, 4, 4.5, 5]],
  ['bladeUseNumber', [null, 3, 4]],
  ['localDay', ['2027-01-08', '2027-01-15']],
])('each %s gives a different image', (field, values) => {
  const images = values.map((value) => renderShave({ [field]: value }));
  expect(countDistinctImages(images)).toBe(values.length);
});

test('notes are not drawn', () => {
  expect(countDistinctImages([renderShave({ notes: 'Private' }), renderShave()])).toBe(1);
});

// Missing glyphs all look alike, so two names of one length differ only if they are really drawn.
test.each([
  ['Cyrillic', 'Рапира', 'Восход'],
  ['Greek', 'ξυράφι', 'λεπίδα'],
  ['accented Latin', 'Mühle', 'Mähle'],
])('%s letters are drawn', (_script, name, otherName) => {
  expect(countDistinctImages([renderName(name), renderName(otherName)])).toBe(2);
});

test('a combining accent is drawn like the composed letter', () => {
  expect(countDistinctImages([renderName('Mu\u0308hle'), renderName('Mühle')])).toBe(1);
});

describe('Skia objects', () => {
  const spyOnFactories = () => {
    const { Skia } = skiaModule;
    const spies = [
      jest.spyOn(Skia, 'Paint'),
      jest.spyOn(Skia.Path, 'MakeFromSVGString'),
      jest.spyOn(Skia.Shader, 'MakeLinearGradient'),
      jest.spyOn(Skia.Image, 'MakeImageFromEncoded'),
      jest.spyOn(Skia.Surface, 'Make'),
    ];
    return () =>
      new Set(spies.flatMap(({ mock }) => mock.results.map(({ value }) => value.ref.isDeleted())));
  };

  test('are disposed of after drawing', async () => {
    const getDeletionStates = spyOnFactories();
    renderShave();
    renderShave({}, await createRedPhoto());
    expect(getDeletionStates()).toEqual(new Set([true]));
  });

  test('are disposed of when drawing throws', () => {
    const getDeletionStates = spyOnFactories();
    expect(() => renderShave({ localDay: 'invalid' })).toThrow('Invalid time value');
    expect(getDeletionStates()).toEqual(new Set([true]));
  });
});
