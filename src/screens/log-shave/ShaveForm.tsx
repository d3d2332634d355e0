import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { PhotoPreview, PhotoSourceSheet, Screen, Section, useDiscardGuard } from '../../components';
import type { ShaveDefaults } from '../../db/shaves/shave-defaults';
import { useAppNavigation, useServices } from '../../hooks';
import type { StackRoutes } from '../../navigation/routes';
import { shaveFormSchema } from '../../validation/shave-form';
import { BladeQuestionSheet } from './BladeQuestionSheet';
import { EquipmentFields } from './EquipmentFields';
import { toFormValues } from './form-values';
import { ResultFields } from './ResultFields';
import { TimeAndArea } from './TimeAndArea';
import { useSaveShave } from './useSaveShave';

type Props = { title: string; params: StackRoutes['LogShave']; defaults: ShaveDefaults };

export const ShaveForm = ({ title, params, defaults }: Props) => {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);

  const [defaultValues] = useState(() => ({
    ...toFormValues(params.shaveId ?? createId(), defaults),
    ...params.draft,
  }));
  const revealedPhotoKeyRef = useRef(defaultValues.photoKey);
  const form = useForm({ resolver: zodResolver(shaveFormSchema), defaultValues });
  const {
    control,
    formState: { isDirty, errors },
  } = form;
  const { value: photoKey, onChange: setPhotoKey } = useController({
    control,
    name: 'photoKey',
  }).field;

  // A draft has an id only when it restores a form that the user had already filled in.
  const { discardDialog, markSaved } = useDiscardGuard(isDirty || params.draft?.id !== undefined);
  const { submitForm, question, answerQuestion, dismissQuestion } = useSaveShave(form, {
    isEdit: params.shaveId !== undefined,
    onSaved: () => {
      markSaved();
      navigation.goBack();
    },
  });

  // These two errors stand at the top, and have no input whose focus would bring them into view.
  useEffect(() => {
    if (errors.time ?? errors.items) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [errors.time, errors.items]);

  const revealNewPhoto = () => {
    if (photoKey !== revealedPhotoKeyRef.current)
      scrollRef.current?.scrollToEnd({ animated: false });
    revealedPhotoKeyRef.current = photoKey;
  };

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      actions={[
        {
          label: 'Photo',
          icon: photoKey ? 'check' : undefined,
          onPress: () => setIsPhotoSheetOpen(true),
        },
        { label: 'Save shave', variant: 'primary', onPress: submitForm },
      ]}
    >
      <TimeAndArea control={control} />
      <EquipmentFields form={form} defaults={defaults} />
      <ResultFields control={control} />
      {photoKey !== null && (
        <View onLayout={revealNewPhoto}>
          <Section
            title="Photo"
            action={{
              label: '[Remove]',
              accessibilityLabel: 'Remove photo',
              onPress: () => setPhotoKey(null),
            }}
          >
            <PhotoPreview photoKey={photoKey} />
          </Section>
        </View>
      )}
      {isPhotoSheetOpen && (
        <PhotoSourceSheet
          getForm={() => ({ name: 'LogShave', params: { ...params, draft: form.getValues() } })}
          onPicked={setPhotoKey}
          onClose={() => setIsPhotoSheetOpen(false)}
        />
      )}
      {question && (
        <BladeQuestionSheet
          question={question}
          onAnswer={answerQuestion}
          onClose={dismissQuestion}
        />
      )}
      {discardDialog}
    </Screen>
  );
};
