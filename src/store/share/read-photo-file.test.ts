import { createTestServices } from '../../../test/support/test-services';
import { readPhotoFile } from './read-photo-file';

test('a shave without a photo has no problem to report', async () => {
  expect(await readPhotoFile(createTestServices(), null)).toEqual({ bytes: null, problem: null });
});

test('a key without a file is reported as missing', async () => {
  expect(await readPhotoFile(createTestServices(), 'a.jpg')).toEqual({
    bytes: null,
    problem: 'missing',
  });
});

test('a read error is logged and reported as unreadable', async () => {
  const services = createTestServices();
  const error = new Error('I/O error');
  jest.spyOn(services.photoFiles, 'readPhoto').mockRejectedValue(error);
  expect(await readPhotoFile(services, 'a.jpg')).toEqual({ bytes: null, problem: 'unreadable' });
  expect(services.system.logError).toHaveBeenCalledWith(error);
});
