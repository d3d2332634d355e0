import { countSchema } from '@third-pass/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { ItemPicker, MenuRow, NumberSheet, Sheet } from '../../components';
import type { BladeHistoryData } from '../../db/blades/blade-history';
import { formatItemName } from '../../domain/items';
import { useAppNavigation, useDayFormat, useUndoableAction } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';

type Props = { history: BladeHistoryData; onClose(): void };

export const MistakeSheet = ({
  history: { blade, loads, shaves, canJoinEarlierBlade },
  onClose,
}: Props) => {
  const navigation = useAppNavigation();
  const formatDay = useDayFormat();
  const [step, setStep] = useState<'menu' | 'item' | 'start'>('menu');
  const changeBladeItem = useUndoableAction(bladeEndpoints.changeBladeItem);
  const setStartingCount = useUndoableAction(bladeEndpoints.setStartingCount);
  const undoBladeChange = useUndoableAction(bladeEndpoints.undoBladeChange);
  const undoCorrection = useUndoableAction(bladeEndpoints.undoCorrection);
  const undoLoad = useUndoableAction(bladeEndpoints.undoLoad);

  const [firstLoad, ...laterLoads] = loads;
  if (!firstLoad) return null;
  const lastMove = laterLoads.at(-1)?.startUses === null ? laterLoads.at(-1) : undefined;
  const hasShaves = (loadId: string) => shaves.some(({ bladeLoadId }) => bladeLoadId === loadId);

  const closeOnSuccess = async (fix: Promise<boolean>) => {
    if (await fix) onClose();
  };
  /** For the fixes after which this blade no longer exists. */
  const goBackOnSuccess = async (fix: Promise<boolean>) => {
    if (await fix) navigation.goBack();
  };

  if (step === 'item') {
    return (
      <ItemPicker
        title="Which blade is it?"
        category="blade"
        razorFormat={blade.razor.format}
        onPick={(item) =>
          closeOnSuccess(
            changeBladeItem(
              { pieceId: blade.pieceId, bladeId: item.id },
              `Changed to ${formatItemName(item)}`,
            ),
          )
        }
        onClose={onClose}
      />
    );
  }
  if (step === 'start') {
    return (
      <NumberSheet
        title="Starting count"
        label="Uses before it was loaded"
        hint="Its shaves are numbered again from here."
        schema={countSchema}
        initialValue={firstLoad.startUses ?? 0}
        onSubmit={(startUses) =>
          setStartingCount(
            { loadId: firstLoad.id, startUses },
            `Starting count set to ${startUses}`,
          )
        }
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title="Fix a mistake" onClose={onClose}>
      <View>
        <MenuRow
          label="It is another make of blade"
          detail="Changes it in its shaves too"
          onPress={() => setStep('item')}
        />
        <MenuRow
          label="It started at another count"
          detail="Numbers its shaves again"
          onPress={() => setStep('start')}
        />
        {laterLoads.length === 0 && shaves.length === 0 && (
          <MenuRow
            label="I never loaded it"
            detail="Puts back the blade that it replaced"
            onPress={() => goBackOnSuccess(undoLoad(firstLoad.id, 'Load removed'))}
          />
        )}
        {canJoinEarlierBlade && shaves.length > 0 && (
          <MenuRow
            label="I never changed the blade"
            detail="Adds its shaves to the blade before it"
            onPress={() =>
              goBackOnSuccess(undoBladeChange(firstLoad.id, 'Joined to the blade before'))
            }
          />
        )}
        {lastMove && !hasShaves(lastMove.id) && (
          <MenuRow
            label="I never moved it"
            detail={`Reverses the move of ${formatDay(lastMove.loadedAt)}`}
            onPress={() => closeOnSuccess(undoLoad(lastMove.id, 'Move reversed'))}
          />
        )}
        {laterLoads.map(
          ({ id, startUses, loadedAt }) =>
            startUses !== null && (
              <MenuRow
                key={id}
                label={`Remove the correction to ${startUses}`}
                detail={`Made ${formatDay(loadedAt)}`}
                onPress={() => closeOnSuccess(undoCorrection(id, 'Correction removed'))}
              />
            ),
        )}
      </View>
    </Sheet>
  );
};
