import type { ItemSummary } from '../../db/summaries';
import type { Color } from '../../theme/tokens';
import { Thumbnail } from './Thumbnail';

type Props = {
  item: Pick<ItemSummary, 'category' | 'format' | 'imageKey'>;
  size?: number;
  color?: Color;
};

export const ItemThumbnail = ({ item, ...props }: Props) => (
  <Thumbnail category={item.category} format={item.format} photoKey={item.imageKey} {...props} />
);
