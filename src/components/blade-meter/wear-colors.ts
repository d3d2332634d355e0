export const WEAR_COLORS = { healthy: 'mint', lastUse: 'amber', due: 'coral' } as const;
