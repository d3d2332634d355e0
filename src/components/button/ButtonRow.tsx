import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';

export type ButtonList = (ButtonProps | false | null | undefined)[];

type Props = { buttons: ButtonList };

/** Buttons side by side, wrapping under large text. The primary one takes the spare width. */
export const ButtonRow = ({ buttons }: Props) => (
  <View className="flex-row flex-wrap gap-2">
    {buttons.map(
      (button) =>
        button && (
          <Button
            key={button.label}
            className={button.variant === 'primary' ? 'grow-[100]' : 'grow'}
            {...button}
          />
        ),
    )}
  </View>
);
