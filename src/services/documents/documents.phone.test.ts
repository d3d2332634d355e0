import { File, Paths } from 'expo-file-system';
import { nativeModules } from '../../../test/support/native-modules';
import { expoDocuments } from './documents.adapter';

test('a cancelled pick is null', async () => {
  expect(await expoDocuments.pickDocument()).toBeNull();
});

test('a document has its original name, and the size and content of its copy', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const copy = new File(Paths.cache, 'copy');
  copy.write(bytes);
  nativeModules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'den.csv', uri: copy.uri }],
  });
  const document = await expoDocuments.pickDocument();
  expect(document).toMatchObject({ name: 'den.csv', size: 3 });
  expect(await document.readBytes()).toEqual(bytes);
});
