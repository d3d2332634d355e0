import { Text } from '../text/Text';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  onClose(): void;
};

/** A question with two answers, at the bottom of the screen where a thumb reaches. */
export const Dialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onClose,
}: Props) => (
  <Sheet
    title={title}
    tone={destructive ? 'coral' : 'mint'}
    actions={[
      { label: cancelLabel, onPress: onClose },
      { label: confirmLabel, variant: destructive ? 'danger' : 'primary', onPress: onConfirm },
    ]}
    onClose={onClose}
  >
    <Text>{message}</Text>
  </Sheet>
);
