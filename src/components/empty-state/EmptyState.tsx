import type { Category } from '@third-pass/protocol';
import { useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps } from '../button/Button';
import { LineArt } from '../line-art/LineArt';
import { Text } from '../text/Text';

const MIN_HEIGHT_FOR_LARGE_ART = 700;

type Props = { art: Category; title: string; message?: string; action?: ButtonProps };

export const EmptyState = ({ art, title, message, action }: Props) => (
  <View className="grow items-center justify-center gap-3 px-2 py-3">
    <LineArt
      category={art}
      size={useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_ART ? 64 : 128}
      color="edge"
    />
    <Text size="name" className="text-center">
      {title}
    </Text>
    {message !== undefined && (
      <Text tone="sage" className="text-center">
        {message}
      </Text>
    )}
    {action && <Button {...action} />}
  </View>
);
