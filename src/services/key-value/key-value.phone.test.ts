import { z } from 'zod';
import { defineStoredValue } from './key-value';
import { mmkvStore } from './key-value.adapter';

const storedCount = defineStoredValue('count', z.number().default(5));

test('a written value is read back', () => {
  storedCount.write(mmkvStore, 3);
  expect(storedCount.read(mmkvStore)).toBe(3);
});

test('a removed value reads as its default', () => {
  storedCount.write(mmkvStore, 3);
  storedCount.remove(mmkvStore);
  expect(storedCount.read(mmkvStore)).toBe(5);
});
