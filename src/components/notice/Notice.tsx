import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../card/Card';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

type Props = { message: string; tone?: 'amber' | 'coral'; children?: ReactNode };

/** A warning that stays on screen until its cause is gone. `children` are its actions. */
export const Notice = ({ message, tone = 'amber', children }: Props) => (
  <Card outline={tone} className="gap-2">
    <View className="flex-row gap-2">
      <Icon name="warning" color={tone} size={22} />
      <Text role="alert" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
    {children}
  </Card>
);
