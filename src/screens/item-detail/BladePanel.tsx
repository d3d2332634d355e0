import { useState } from 'react';
import { View } from 'react-native';
import {
  BladeButtons,
  BladeFigure,
  Button,
  Card,
  LineArt,
  LoadBladeSheet,
  Text,
} from '../../components';
import type { BladeSummary } from '../../db/blades/blade-summary';
import type { ItemSummary } from '../../db/summaries';
import { describeUsesLeft, isDue } from '../../domain/blades/wear';
import { useDayFormat } from '../../hooks';

type Props = { razor: ItemSummary; blade: BladeSummary | null };

export const BladePanel = ({ razor, blade }: Props) => {
  const formatDay = useDayFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card outline={blade && isDue(blade) ? 'coral' : 'rule'} className="gap-3">
      {blade ? (
        <>
          <BladeFigure
            blade={blade}
            status={isDue(blade) ? 'Time to change the blade' : describeUsesLeft(blade)}
            detail={`Loaded ${formatDay(blade.firstLoadedAt)}`}
          />
          <BladeButtons blade={blade} hasMenu />
        </>
      ) : (
        <>
          <View className="flex-row items-center gap-3">
            <LineArt category="blade" size={44} color="edge" />
            <Text tone="sage" className="flex-1">
              No blade loaded. Load one, and each shave is counted for you.
            </Text>
          </View>
          <Button label="Load a blade" onPress={() => setIsSheetOpen(true)} />
        </>
      )}
      {isSheetOpen && <LoadBladeSheet razor={razor} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
};
