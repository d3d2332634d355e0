import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, Card, describeShave, Stars, Text, Thumbnail, Touchable } from '../../components';
import type { TopShave } from '../../db/shaves/repeat-shave';
import { describeSavedShave } from '../../domain/shaves';
import { useAction, useAppNavigation, useBladeChange, useToday } from '../../hooks';
import { toRepeatDraft } from '../../navigation/shave-drafts';
import { shaveEndpoints } from '../../store/shaves';
import { formatRelativeDay, joinDetails } from '../../utils/format';

/** A save is quicker than a double tap, so the button stays off for this long after one. */
const COOLDOWN_MS = 3_000;

export const TopShaveCard = ({ shave, canLogAgain }: TopShave) => {
  const navigation = useAppNavigation();
  const today = useToday();
  const { confirmChange } = useBladeChange();
  const logShaveAgain = useAction(shaveEndpoints.logShaveAgain);
  const [hasJustLogged, setHasJustLogged] = useState(false);
  const { category, title, others } = describeShave({ ...shave, bladeUseNumber: null });

  useEffect(() => {
    if (!hasJustLogged) return undefined;
    const timer = setTimeout(() => setHasJustLogged(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [hasJustLogged]);

  const openForm = () => navigation.navigate('LogShave', toRepeatDraft(shave));

  const logAgain = async () => {
    const outcome = await logShaveAgain(shave.id);
    if (!outcome) return;
    setHasJustLogged(true);
    confirmChange(describeSavedShave(outcome.result), outcome);
  };

  return (
    <Card flush outline="mint">
      <Touchable
        aria-label={`Repeat a top shave: ${title}, rated ${shave.rating}`}
        className="flex-row items-center gap-3 p-3"
        onPress={openForm}
      >
        <Thumbnail category={category} photoKey={shave.photoKey} size={44} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text size="name" numberOfLines={1} className="flex-1">
              {title}
            </Text>
            <Stars rating={shave.rating ?? 0} />
          </View>
          <Text tone="sage" size="small" numberOfLines={2}>
            {joinDetails(formatRelativeDay(shave.localDay, today), ...others)}
          </Text>
        </View>
      </Touchable>
      <View className="border-t-2 border-rule">
        <Button
          label={hasJustLogged ? 'Logged' : 'Log again'}
          icon={hasJustLogged ? 'check' : undefined}
          variant="plain"
          disabled={hasJustLogged}
          onPress={canLogAgain ? logAgain : openForm}
        />
      </View>
    </Card>
  );
};
