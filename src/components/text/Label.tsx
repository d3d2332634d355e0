import type { ComponentProps } from 'react';
import { Text } from './Text';

type Props = ComponentProps<typeof Text>;

/** The app's own words. The user's words use `Text`, which keeps their case. */
export const Label = (props: Props) => <Text tone="sage" size="small" uppercase {...props} />;
