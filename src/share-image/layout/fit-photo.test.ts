import { fitPhoto } from './fit-photo';

const frame = { x: 0, y: 100, width: 1000, height: 500 };
const square = { width: 2000, height: 2000 };

test('a photo is cropped around its centre to fill the frame', () => {
  expect(fitPhoto(square, frame, true)).toEqual({
    source: { x: 0, y: 500, width: 2000, height: 1000 },
    destination: frame,
  });
});

test('a photo that would lose more than half is shown whole', () => {
  expect(fitPhoto({ width: 2000, height: 400 }, frame, true)).toEqual({
    source: { x: 0, y: 0, width: 2000, height: 400 },
    destination: { x: 0, y: 250, width: 1000, height: 200 },
  });
});

test('a photo is shown whole when cropping is not allowed', () => {
  expect(fitPhoto(square, frame, false)).toEqual({
    source: { x: 0, y: 0, ...square },
    destination: { x: 250, y: 100, width: 500, height: 500 },
  });
});
