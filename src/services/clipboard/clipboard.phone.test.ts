import { setStringAsync } from 'expo-clipboard';
import { expoClipboard } from './clipboard.adapter';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('text is copied unchanged', async () => {
  await expoClipboard.copyText('**Razor:** Mühle');
  expect(setStringAsync).toHaveBeenCalledWith('**Razor:** Mühle');
});

test('a refused copy is an error', async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await expect(expoClipboard.copyText('text')).rejects.toThrow('returned false');
});
