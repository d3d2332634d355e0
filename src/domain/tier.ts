import type { Category } from '@third-pass/protocol';

export const FREE_ITEMS_PER_CATEGORY = 5;
export const FREE_SHAVES = 8;

export type Tier = 'free' | 'premium';

/** Something that a tier may or may not do. `total` is the live record count after the addition. */
export type Capability =
  | { name: 'addItems'; category: Category; total: number }
  | { name: 'addShaves'; total: number }
  | { name: 'randomize' | 'stats' | 'itemImages' | 'groupSharing' };

export const isAllowed = (tier: Tier, capability: Capability): boolean => {
  if (tier === 'premium') return true;
  if (capability.name === 'addItems') return capability.total <= FREE_ITEMS_PER_CATEGORY;
  if (capability.name === 'addShaves') return capability.total <= FREE_SHAVES;
  return false;
};

export class PremiumRequiredError extends Error {
  override name = 'PremiumRequiredError';

  constructor(readonly capability: Capability) {
    super(`Capability ${capability.name} requires the premium tier`);
  }
}

export const assertAllowed = (tier: Tier, capability: Capability) => {
  if (!isAllowed(tier, capability)) throw new PremiumRequiredError(capability);
};
