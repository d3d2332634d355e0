import { MAX_NAME_LENGTH } from '@third-pass/protocol';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DetailRow, FormTextField } from '../../components';
import { useQuery } from '../../hooks';
import { shaveEndpoints } from '../../store/shaves';
import type { ShaveControl } from './form-values';

const LABEL = 'Plate or setting';

type Props = { control: ShaveControl; razorId: string; showsWhenEmpty: boolean };

export const SettingField = ({ control, razorId, showsWhenEmpty }: Props) => {
  const typed = useWatch({ control, name: 'setting' });
  const remembered = useQuery(shaveEndpoints.getLastSetting, razorId).currentData ?? '';
  const [isEditing, setIsEditing] = useState(false);
  if (!typed && !remembered && !isEditing && !showsWhenEmpty) return null;

  return (
    <View className="pt-2">
      {isEditing ? (
        <FormTextField
          control={control}
          name="setting"
          label={LABEL}
          autoFocus
          fallbackValue={remembered}
          characterLimit={MAX_NAME_LENGTH}
        />
      ) : (
        <DetailRow
          label={LABEL}
          value={(typed ?? remembered) || 'None'}
          onPress={() => setIsEditing(true)}
        />
      )}
    </View>
  );
};
