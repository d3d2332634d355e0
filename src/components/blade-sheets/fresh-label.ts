/** Fits a button beside others on a small phone. */
const MAX_WORD_LENGTH = 9;

/** "Fresh Astra" for Astra Superior Platinum. */
export const formatFreshLabel = ({ brand, name }: { brand: string; name: string }) => {
  const word = [name, brand, name.split(' ')[0]].find(
    (candidate) => candidate && candidate.length <= MAX_WORD_LENGTH,
  );
  return `Fresh ${word && /\D/.test(word) ? word : 'blade'}`;
};
