import { File } from 'expo-file-system';
import { nativeModules } from '../../../test/support/native-modules';
import { expoSharing } from './sharing.adapter';

const { shareAsync } = nativeModules.ExpoSharing;

const EXPORT = { name: 'den-2027-01-08.csv', mimeType: 'text/csv', bytes: new Uint8Array([1]) };

test('the share sheet receives a named file and its MIME type', async () => {
  await expoSharing.shareFile(EXPORT);
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/den-2027-01-08\.csv$/),
    { mimeType: 'text/csv' },
  );
});

test('a second file of the same name replaces the first', async () => {
  await expoSharing.shareFile({ ...EXPORT, bytes: new Uint8Array([7, 8, 9]) });
  await expoSharing.shareFile(EXPORT);
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).bytes()).toEqual(EXPORT.bytes);
});
