import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

type Props = { children: ReactNode };

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export const ChipRow = ({ children }: Props) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    className="-mx-gutter shrink-0 grow-0"
    contentContainerClassName="gap-2 px-gutter"
  >
    {children}
  </ScrollView>
);
