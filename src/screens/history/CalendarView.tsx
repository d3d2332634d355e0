import { useState } from 'react';
import { MonthCalendar, Section, ShaveList, Text } from '../../components';
import type { HistoryFilter } from '../../db/shaves/history-queries';
import { toMonth, type LocalDay } from '../../domain/local-time';
import { useQuery, useToday } from '../../hooks';
import { shaveEndpoints } from '../../store/shaves';
import { formatCount, formatDate } from '../../utils/format';

type Props = {
  filter: HistoryFilter;
  selectedDay: LocalDay | null;
  onSelectDay(day: LocalDay | null): void;
};

export const CalendarView = ({ filter, selectedDay, onSelectDay }: Props) => {
  const today = useToday();
  const [month, setMonth] = useState(toMonth(selectedDay ?? today));
  const { data: shaveCounts = {} } = useQuery(shaveEndpoints.countShavesByDay, {
    ...filter,
    period: month,
  });
  const monthTotal = Object.values(shaveCounts).reduce((total, count) => total + count, 0);

  const changeMonth = (nextMonth: string) => {
    setMonth(nextMonth);
    onSelectDay(null);
  };

  return (
    <ShaveList
      filter={{ ...filter, period: selectedDay ?? month }}
      hidesMonths
      header={
        <>
          <MonthCalendar
            month={month}
            selectedDay={selectedDay}
            shaveCounts={shaveCounts}
            onMonthChange={changeMonth}
            onDayPress={(day) => onSelectDay(day === selectedDay ? null : day)}
          />
          <Section
            title={
              selectedDay
                ? formatDate(selectedDay, 'EEEE, MMMM d')
                : formatCount(monthTotal, 'shave')
            }
          />
        </>
      }
      emptyState={
        <Text tone="sage" className="pb-gutter">
          {selectedDay
            ? 'No shave on this day. Missed one? Log it below.'
            : 'Tap a day to log a shave that you missed.'}
        </Text>
      }
    />
  );
};
