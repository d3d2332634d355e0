import { AREAS, type Area } from '@third-pass/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import {
  ChoiceButton,
  EmptyState,
  IconButton,
  SearchField,
  ShaveList,
  TabScreen,
} from '../../components';
import { AREA_LABELS } from '../../domain/labels';
import { toLocalTime, type LocalDay } from '../../domain/local-time';
import { useAppNavigation, useServices, useToday } from '../../hooks';
import { getShaveTime, moveShaveTime } from '../../services/clock/clock';
import { formatShortDay } from '../../utils/format';
import { CalendarView } from './CalendarView';

const RATINGS = [null, 5, 4, 3, 2, 1, 'unrated'] as const;

type RatingFilter = (typeof RATINGS)[number];

const getRatingLabel = (rating: RatingFilter) => {
  if (typeof rating === 'number') return rating === 5 ? '5' : `${rating}+`;
  return rating ? 'Unrated' : 'Any';
};

export const History = () => {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [area, setArea] = useState<Area | null>(null);
  const [rating, setRating] = useState<RatingFilter>(null);
  const [showsCalendar, setShowsCalendar] = useState(false);
  const [selectedDay, setSelectedDay] = useState<LocalDay | null>(null);
  const filter = { search, area, rating };
  const backfillDay = showsCalendar && selectedDay !== today ? selectedDay : null;

  const logShave = () => {
    const now = getShaveTime(clock);
    const time = backfillDay
      ? moveShaveTime(clock, now, backfillDay, toLocalTime(now.performedAt, now.utcOffsetMinutes))
      : null;
    navigation.navigate('LogShave', { draft: { time } });
  };

  const emptyState =
    search || area || rating ? (
      <EmptyState
        art="bowl"
        title="No shaves match"
        message="Search covers item names and notes. Try fewer words or filters."
      />
    ) : (
      <EmptyState art="brush" title="No shaves yet — log your first" />
    );

  return (
    <TabScreen
      hasOwnList
      actions={[
        {
          label: backfillDay
            ? `Log a shave on ${formatShortDay(backfillDay, today)}`
            : 'Log a shave',
          icon: 'plus',
          variant: 'primary',
          onPress: logShave,
        },
      ]}
    >
      <View className="px-gutter pt-1">
        <SearchField label="Search shaves" value={search} onChangeText={setSearch} />
        <View className="flex-row flex-wrap items-center gap-x-gutter">
          <ChoiceButton
            label="Area"
            options={[null, ...AREAS]}
            value={area}
            getLabel={(option) => (option ? AREA_LABELS[option] : 'All')}
            onChange={setArea}
          />
          <ChoiceButton
            label="Rating"
            options={RATINGS}
            value={rating}
            getLabel={getRatingLabel}
            onChange={setRating}
          />
          <View className="-mr-2 grow items-end">
            <IconButton
              icon={showsCalendar ? 'list' : 'calendar'}
              label={showsCalendar ? 'Show list' : 'Show calendar'}
              onPress={() => setShowsCalendar(!showsCalendar)}
            />
          </View>
        </View>
      </View>
      {showsCalendar ? (
        <CalendarView filter={filter} selectedDay={selectedDay} onSelectDay={setSelectedDay} />
      ) : (
        <ShaveList filter={filter} emptyState={emptyState} />
      )}
    </TabScreen>
  );
};
