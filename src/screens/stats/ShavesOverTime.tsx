import { monthsInYear } from 'date-fns/constants';
import { useState } from 'react';
import { Section, Text } from '../../components';
import type { Timeline } from '../../domain/stats/timeline';
import { BarChart } from './charts/BarChart';
import { formatMonthRange, toMonthBar, toWeekBar, toYearBar } from './charts/bars';
import { ChoiceSection } from './ChoiceSection';

type Props = { timeline: Timeline };

export const ShavesOverTime = ({ timeline }: Props) => {
  const [chosenYear, setChosenYear] = useState<number | null>(null);

  if (timeline.unit === 'week') {
    return (
      <Section title="Shaves per week">
        <BarChart title="Shaves per week" bars={timeline.weeks.map(toWeekBar)} />
      </Section>
    );
  }
  if (timeline.unit === 'month') {
    return (
      <Section title="Shaves per month">
        <BarChart title="Shaves per month" bars={timeline.months.map(toMonthBar)} />
        <Text tone="sage" size="small">
          {formatMonthRange(timeline.months)}
        </Text>
      </Section>
    );
  }

  const yearsWithShaves = timeline.years.filter(({ shaveCount }) => shaveCount > 0).reverse();
  // The default skips an unfinished year, which the 12-month period already shows.
  const selected =
    yearsWithShaves.find(({ year }) => year === chosenYear) ??
    yearsWithShaves.find(({ months }) => months.length === monthsInYear);
  return (
    <>
      <Section title="Shaves per year">
        <BarChart title="Shaves per year" bars={timeline.years.map(toYearBar)} />
      </Section>
      {selected && (
        <ChoiceSection
          title="Shaves per month"
          options={yearsWithShaves.map(({ year }) => year)}
          value={selected.year}
          getLabel={String}
          onChange={setChosenYear}
        >
          <BarChart title="Shaves per month" bars={selected.months.map(toMonthBar)} />
        </ChoiceSection>
      )}
    </>
  );
};
