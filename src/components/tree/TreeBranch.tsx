import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../text/Label';

type Props = { title: string; children: ReactNode };

/** One directory of a tree. Its children are `TreeRow`s. */
export const TreeBranch = ({ title, children }: Props) => (
  <View className="pt-gutter">
    <Label role="heading" aria-label={title} size="body">
      {title}/
    </Label>
    {children}
  </View>
);
