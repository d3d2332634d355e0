import { Label, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/format';
import { getAreaLabel, getScopeLabel, PERIOD_LABELS } from '../stats/labels';
import { BLADE_LIFE, PAIRINGS } from '../stats/rankings/blade-rankings';
import { ITEM_RANKINGS } from '../stats/rankings/item-rankings';
import { StatsOffer } from '../stats/StatsOffer';
import { useStatsAccess } from '../stats/useStatsAccess';
import { FullItemRanking } from './FullItemRanking';
import { FullLifeRanking } from './FullLifeRanking';
import { FullPairingRanking } from './FullPairingRanking';

const RANKINGS = { ...ITEM_RANKINGS, bladeLife: BLADE_LIFE, pairings: PAIRINGS };

type Props = ScreenProps<'StatsRanking'>;

export const StatsRanking = ({ route: { params: request } }: Props) => {
  const { hasAccess, upgradeButton } = useStatsAccess();
  const { title } = RANKINGS[request.name];
  // A subscription can lapse while this screen is open.
  if (!hasAccess) {
    return (
      <Screen title={title} actions={[upgradeButton]}>
        <StatsOffer onUpgrade={upgradeButton.onPress} />
      </Screen>
    );
  }

  const { period, area } = request.filter;
  const isItemRanking = 'scope' in request;
  return (
    <Screen title={title} hasOwnList>
      <Label className="px-gutter py-2">
        {joinDetails(
          isItemRanking && getScopeLabel(request.scope),
          PERIOD_LABELS[period],
          getAreaLabel(area),
        )}
      </Label>
      {isItemRanking && <FullItemRanking {...request} />}
      {request.name === 'bladeLife' && <FullLifeRanking filter={request.filter} />}
      {request.name === 'pairings' && <FullPairingRanking filter={request.filter} />}
    </Screen>
  );
};
