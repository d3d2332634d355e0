import { createBlankItem, formatItemName } from '../../src/domain/items';
import { groupBy } from '../../src/utils/collections';
import { CATALOG } from './catalog';
import type { Sampler } from './sampler';

export type SampleItem = ReturnType<typeof generateDen>['item'][number];

/** `itemCount` items: the catalog, then numbered editions of it. */
export const generateDen = (sampler: Sampler, itemCount: number, createdAt: number) => {
  const labels = new Set(CATALOG.flatMap(({ tags = [] }) => tags));
  const scentTag = [...labels].map((label) => ({ id: sampler.createId(), label }));

  const editions = Array.from({ length: Math.ceil(itemCount / CATALOG.length) }, (_, index) =>
    CATALOG.map(({ tags = [], ...entry }) => ({
      ...createBlankItem(entry.category),
      ...entry,
      id: sampler.createId(),
      name: index === 0 ? entry.name : `${entry.name} No. ${index + 1}`,
      tagIds: scentTag.filter(({ label }) => tags.includes(label)).map(({ id }) => id),
      createdAt,
    })),
  );
  const item = editions.flat().slice(0, itemCount);

  // A soap and a splash of the same name are a matching pair.
  const matchPair = [...groupBy(item, formatItemName).values()].flatMap(([first, second]) =>
    second ? [{ itemAId: first.id, itemBId: second.id }] : [],
  );
  return { scentTag, item, matchPair };
};
