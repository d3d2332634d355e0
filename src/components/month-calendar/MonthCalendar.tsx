import { getDay } from 'date-fns/getDay';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { shiftDay, shiftMonth, toMonth, type LocalDay } from '../../domain/local-time';
import { useToday } from '../../hooks';
import { createRange } from '../../utils/collections';
import { formatDate } from '../../utils/format';
import { IconButton } from '../button/IconButton';
import { Label } from '../text/Label';
import { Text } from '../text/Text';
import { CalendarDay } from './CalendarDay';

const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

type Props = {
  /** YYYY-MM. */
  month: string;
  selectedDay: LocalDay | null;
  shaveCounts?: Record<LocalDay, number>;
  onMonthChange(month: string): void;
  onDayPress(day: LocalDay): void;
};

export const MonthCalendar = ({
  month,
  selectedDay,
  shaveCounts,
  onMonthChange,
  onDayPress,
}: Props) => {
  const today = useToday();
  const firstDate = parseISO(month);
  const gridStart = shiftDay(`${month}-01`, -getDay(firstDate));
  const weeks = createRange(0, getWeeksInMonth(firstDate) - 1).map((week) =>
    WEEKDAYS.map((_, weekday) => shiftDay(gridStart, week * WEEKDAYS.length + weekday)),
  );

  return (
    // Seven 44 px targets need part of the gutters on a 320 px screen.
    <View className="-mx-3">
      <View aria-live="polite" className="flex-row items-center">
        <IconButton
          icon="previous"
          label="Previous month"
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <Text
          role="heading"

          size="name"
          uppercase
          className="flex-1 text-center"
        >
          {formatDate(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="next"
          label="Next month"
          disabled={month >= toMonth(today)}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEKDAYS.map((weekday) => (
          <Label key={weekday} className="flex-1 text-center">
            {weekday}
          </Label>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} className="flex-row">
          {days.map((day) =>
            day.startsWith(month) ? (
              <CalendarDay
                key={day}
                day={day}
                today={today}
                shaveCount={shaveCounts?.[day]}
                selected={day === selectedDay}
                onPress={() => onDayPress(day)}
              />
            ) : (
              // Yoga, unlike CSS, grows a cell from its minimum width, so a blank needs a day's.
              <View key={day} className="min-w-target flex-1 p-0.5" />
            ),
          )}
        </View>
      ))}
    </View>
  );
};
