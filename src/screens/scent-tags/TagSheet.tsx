import { MAX_TAG_LENGTH, tagLabelSchema } from '@third-pass/protocol';
import { useState } from 'react';
import { Sheet, TextField } from '../../components';
import { useUndoableAction } from '../../hooks';
import { denEndpoints } from '../../store/den';

type Props = { label: string; onClose(): void };

export const TagSheet = ({ label, onClose }: Props) => {
  const renameTag = useUndoableAction(denEndpoints.renameTag);
  const removeTag = useUndoableAction(denEndpoints.removeTag);
  const [text, setText] = useState(label);
  const parsed = tagLabelSchema.safeParse(text.trim());

  const submitRename = async () => {
    if (parsed.success && (await renameTag({ label, newLabel: parsed.data }, 'Tag renamed')))
      onClose();
  };
  const submitRemoval = async () => {
    if (await removeTag(label, 'Tag removed from every item')) onClose();
  };

  return (
    <Sheet
      title="Edit tag"
      actions={[
        { label: 'Remove', variant: 'danger', onPress: submitRemoval },
        { label: 'Rename', variant: 'primary', onPress: submitRename },
      ]}
      onClose={onClose}
    >
      <TextField
        label="Tag"
        hint="Giving it the name of another tag merges the two."
        autoCapitalize="none"
        characterLimit={MAX_TAG_LENGTH}
        value={text}
        error={parsed.error?.issues[0]?.message}
        onChangeText={setText}
      />
    </Sheet>
  );
};
