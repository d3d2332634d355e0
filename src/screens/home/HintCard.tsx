import type { Category } from '@third-pass/protocol';
import { Card, Icon, LineArt, Text } from '../../components';

type Props = { art: Category; message: string; onPress(): void };

/** Stands in a section that has nothing to show yet, and says how to fill it. */
export const HintCard = ({ art, message, onPress }: Props) => (
  <Card accessibilityLabel={message} className="flex-row items-center gap-3" onPress={onPress}>
    <LineArt category={art} size={44} color="edge" />
    <Text tone="sage" className="flex-1">
      {message}
    </Text>
    <Icon name="next" size={18} />
  </Card>
);
