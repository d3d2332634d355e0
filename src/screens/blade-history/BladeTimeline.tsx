import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { BladeFigure, Card, MoveBladeSheet, Screen, Section } from '../../components';
import type { BladeHistoryData } from '../../db/blades/blade-history';
import { formatItemName } from '../../domain/items';
import { useBladeChange } from '../../hooks';
import { listTimelineEntries } from './list-entries';
import { MistakeSheet } from './MistakeSheet';
import { TimelineRow } from './TimelineRow';

const STATE_LABELS = { loaded: 'Loaded', setAside: 'Set aside', discarded: 'Discarded' };

type Props = { history: BladeHistoryData };

export const BladeTimeline = ({ history }: Props) => {
  const [sheet, setSheet] = useState<'mistake' | 'move' | null>(null);
  const { removeBlade } = useBladeChange();
  const { blade } = history;
  const { pieceId, state, razor } = blade;

  const header = (
    <View className="px-gutter pt-3">
      <Card>
        <BladeFigure
          blade={blade}
          status={STATE_LABELS[state]}
          detail={`${state === 'loaded' ? 'In' : 'Was in'} ${formatItemName(razor)}`}
        />
      </Card>
      <Section title="Shaves and razors" />
    </View>
  );

  return (
    <Screen
      title="Blade history"
      hasOwnList
      actions={[
        { label: 'Fix a mistake', onPress: () => setSheet('mistake') },
        state === 'discarded' && {
          label: 'Set aside instead',
          variant: 'primary',
          onPress: () => removeBlade(pieceId, 'setAside'),
        },
        state === 'setAside' && {
          label: 'Discard',
          variant: 'danger',
          onPress: () => removeBlade(pieceId, 'discarded'),
        },
        state === 'setAside' && {
          label: 'Load',
          variant: 'primary',
          onPress: () => setSheet('move'),
        },
      ]}
    >
      <FlashList
        data={listTimelineEntries(history)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View className="px-gutter pb-2">
            <TimelineRow entry={item} />
          </View>
        )}
      />
      {sheet === 'mistake' && <MistakeSheet history={history} onClose={() => setSheet(null)} />}
      {sheet === 'move' && <MoveBladeSheet blade={blade} onClose={() => setSheet(null)} />}
    </Screen>
  );
};
