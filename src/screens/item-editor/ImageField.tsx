import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ButtonRow, Field, PhotoPreview, PhotoSourceSheet } from '../../components';
import { isAllowed } from '../../domain/tier';
import { useAppDispatch, useAppSelector } from '../../hooks';
import type { FormRoute } from '../../navigation/routes';
import { requireCapability, selectTier } from '../../store/premium';
import type { ItemControl } from './form-values';

const CAPABILITY = { name: 'itemImages' } as const;

type Props = { control: ItemControl; getForm(): FormRoute };

export const ImageField = ({ control, getForm }: Props) => {
  const dispatch = useAppDispatch();
  const isUnlocked = isAllowed(useAppSelector(selectTier), CAPABILITY);
  const { value: photoKey, onChange } = useController({ control, name: 'photoKey' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = async () => setIsSheetOpen(await dispatch(requireCapability(CAPABILITY)));

  return (
    <Field label={isUnlocked ? 'Image' : 'Image (premium)'}>
      <View className="gap-2">
        {photoKey !== null && <PhotoPreview photoKey={photoKey} />}
        <ButtonRow
          buttons={[
            {
              label: photoKey ? 'Replace image' : 'Add image',
              icon: isUnlocked ? 'camera' : 'locked',
              onPress: openSheet,
            },
            photoKey !== null && {
              label: 'Remove',
              accessibilityLabel: 'Remove image',
              variant: 'danger',
              onPress: () => onChange(null),
            },
          ]}
        />
      </View>
      {isSheetOpen && (
        <PhotoSourceSheet
          getForm={getForm}
          onPicked={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
};
