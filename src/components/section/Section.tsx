import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextButton, type TextButtonProps } from '../button/TextButton';
import { Label } from '../text/Label';

type Props = { title: string; action?: TextButtonProps | false; children?: ReactNode };

/** A ruled heading over its content. The heading's height is the space between sections. */
export const Section = ({ title, action, children }: Props) => (
  <View>
    <View className="min-h-target flex-row items-center gap-2">
      <Label role="heading" className="shrink tracking-[1px]">
        {title}
      </Label>
      <View className="h-outline min-w-4 flex-1 bg-rule" />
      {action && <TextButton {...action} />}
    </View>
    <View className="gap-2">{children}</View>
  </View>
);
