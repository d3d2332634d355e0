import { useState } from 'react';
import { Card, Checkbox, ChoiceGroup, Sheet, Text } from '../../components';
import {
  formatPost,
  POST_FORMAT_LABELS,
  POST_FORMATS,
  type PostFormat,
  type SharedShave,
} from '../../domain/post';
import { useAppDispatch, useServices, useTask } from '../../hooks';
import { attemptTask } from '../../store/attempt-task';
import { copyPost, shareToGroup, storedPostFormat, type ShareImage } from '../../store/share';

type Props = { shave: SharedShave; image: ShareImage | undefined; onClose(): void };

export const GroupSheet = ({ shave, image, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const { keyValue } = useServices();
  const { runTask } = useTask();
  const [format, setFormat] = useState(() => storedPostFormat.read(keyValue));
  // Never remembered: notes are private unless the user ticks this for the post at hand.
  const [includesNotes, setIncludesNotes] = useState(false);
  const text = formatPost(shave, { format, includesNotes });

  const chooseFormat = (chosenFormat: PostFormat) => {
    setFormat(chosenFormat);
    dispatch(
      attemptTask(() => storedPostFormat.write(keyValue, chosenFormat), {
        errorMessage: 'That choice could not be saved for next time.',
      }),
    );
  };

  const copyText = () =>
    runTask(() => dispatch(copyPost(text)), {
      errorMessage: 'The text could not be copied. Try again.',
    });

  const copyAndShare = () =>
    image &&
    runTask(() => dispatch(shareToGroup(text, image)), {
      errorMessage: 'The post could not be shared. Try again.',
    });

  return (
    <Sheet
      title="Share to a group"
      actions={[
        { label: 'Copy text', onPress: copyText },
        { label: 'Copy and share', variant: 'primary', disabled: !image, onPress: copyAndShare },
      ]}
      onClose={onClose}
    >
      <Text tone="sage">Paste this text beside the image.</Text>
      <ChoiceGroup
        label="Post format"
        options={POST_FORMATS}
        value={format}
        getLabel={(option) => POST_FORMAT_LABELS[option]}
        fill
        onChange={chooseFormat}
      />
      {Boolean(shave.notes) && (
        <Checkbox label="Include my notes" checked={includesNotes} onChange={setIncludesNotes} />
      )}
      <Card>
        <Text size="small">{text}</Text>
      </Card>
    </Sheet>
  );
};
