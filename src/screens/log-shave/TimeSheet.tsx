import { useState } from 'react';
import { MonthCalendar, Sheet, TimeField } from '../../components';
import { toLocalDay, toLocalTime, toMonth } from '../../domain/local-time';
import type { ShaveTime } from '../../domain/shaves';
import { useServices } from '../../hooks';
import { moveShaveTime } from '../../services/clock/clock';

type Props = { initialTime: ShaveTime; onChange(time: ShaveTime): void; onClose(): void };

export const TimeSheet = ({ initialTime, onChange, onClose }: Props) => {
  const { clock } = useServices();
  const { performedAt, utcOffsetMinutes } = initialTime;
  const [initial] = useState({
    day: toLocalDay(performedAt, utcOffsetMinutes),
    time: toLocalTime(performedAt, utcOffsetMinutes),
  });
  const [day, setDay] = useState(initial.day);
  const [time, setTime] = useState(initial.time);
  const [month, setMonth] = useState(toMonth(day));

  const confirmTime = () => {
    // An unchanged time keeps its seconds, which can decide on which side of a blade change it lies.
    if (day !== initial.day || time !== initial.time)
      onChange(moveShaveTime(clock, initialTime, day, time));
    onClose();
  };

  return (
    <Sheet
      title="When did you shave?"
      actions={[{ label: 'Done', variant: 'primary', onPress: confirmTime }]}
      onClose={onClose}
    >
      <MonthCalendar month={month} selectedDay={day} onMonthChange={setMonth} onDayPress={setDay} />
      <TimeField label="Time" value={time} onChange={setTime} />
    </Sheet>
  );
};
