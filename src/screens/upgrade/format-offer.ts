import type { Offer } from '../../services/billing/billing';
import { formatCount } from '../../utils/format';

/** "$14.99 / year", "4,99 € / 3 months". */
export const formatOffer = ({ price, period: { count, unit } }: Offer) =>
  `${price} / ${count === 1 ? unit : formatCount(count, unit)}`;
