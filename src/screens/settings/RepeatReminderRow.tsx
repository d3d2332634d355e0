import { useState } from 'react';
import { Sheet, Text, TimeField, TreeRow } from '../../components';
import { useAppDispatch, useAppSelector, useTask } from '../../hooks';
import { setRepeatTime } from '../../store/reminders';
import { selectSettings } from '../../store/settings';

const LABEL = 'Remind before next shave';
const SUGGESTED_TIME = '06:30';

export const RepeatReminderRow = () => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const { repeatTime } = useAppSelector(selectSettings);
  const [editedTime, setEditedTime] = useState<string | null>(null);

  const saveTime = (time: string | null) =>
    runTask(async () => {
      await dispatch(setRepeatTime(time));
      setEditedTime(null);
    });

  return (
    <>
      <TreeRow
        label={LABEL}
        value={repeatTime ?? 'Off'}
        isLast
        onPress={() => setEditedTime(repeatTime ?? SUGGESTED_TIME)}
      />
      {editedTime !== null && (
        <Sheet
          title={LABEL}
          actions={[
            repeatTime !== null && { label: 'Turn off', onPress: () => saveTime(null) },
            {
              label: repeatTime ? 'Save' : 'Turn on',
              variant: 'primary',
              onPress: () => saveTime(editedTime),
            },
          ]}
          onClose={() => setEditedTime(null)}
        >
          <Text>
            The reminder comes right after a shave. This repeats it once, at a time before your
            next, if the blade is still due.
          </Text>
          <TimeField label="Repeat at" value={editedTime} onChange={setEditedTime} />
        </Sheet>
      )}
    </>
  );
};
