import { View } from 'react-native';
import { MenuRow, Sheet, Text } from '../../components';
import type { BladeOption } from '../../domain/blades/options';
import type { BladeQuestion } from './useSaveShave';

type Props = { question: BladeQuestion; onAnswer(option: BladeOption): void; onClose(): void };

export const BladeQuestionSheet = ({ question: { held, repeated }, onAnswer, onClose }: Props) => (
  <Sheet title="Which blade did you use?" onClose={onClose}>
    <Text tone="sage">{`The razor holds ${held.item?.name} now, and this combination has ${repeated.item?.name}.`}</Text>
    <View>
      <MenuRow
        label={`Still ${held.item?.name} (use ${held.count?.useNumber})`}
        onPress={() => onAnswer(held)}
      />
      <MenuRow label={`Changed to ${repeated.item?.name}`} onPress={() => onAnswer(repeated)} />
    </View>
  </Sheet>
);
