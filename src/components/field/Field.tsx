import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../text/Label';
import { Text } from '../text/Text';
import { FieldError } from './FieldError';

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

export const Field = ({ label, hint, error, children }: Props) => (
  <View className="gap-1">
    <Label>{label}</Label>
    {children}
    <FieldError message={error} />
    {hint !== undefined && (
      <Text tone="sage" size="small">
        {hint}
      </Text>
    )}
  </View>
);
