import { Dialog } from '../sheet/Dialog';

type Props = { onConfirm(): void; onClose(): void };

export const DiscardDialog = (props: Props) => (
  <Dialog
    title="Discard changes?"
    message="What you entered here has not been saved."
    cancelLabel="Keep editing"
    confirmLabel="Discard"
    destructive
    {...props}
  />
);
