import { SWATCHES } from '@/constants/colours';
import { BLOCK_KINDS, KIND_NAMES } from '@/domain/blocks/draft';
import { countOf, formatDuration } from '@/domain/format';
import type { DayInsight, Insights } from '@/domain/insights';
import { percentOf } from '@/domain/percent';
import { useColours } from '@/hooks/useTheme';
import { KIND_COLOURS } from '@/modules/calendar/kinds';
import { DayBars } from './DayBars';
import { Pie } from './Pie';

export function Charts({ insights: { days, habits, focusByCategory } }: { insights: Insights }) {
  const colours = useColours();
  const dates = days.map(({ day }) => day);
  const series = (name: string, colour: string, measure: (day: DayInsight) => number) => ({
    name,
    colour,
    values: days.map(measure),
  });
  const focusMinutes = focusByCategory.reduce((total, { minutes }) => total + minutes, 0);
  const habitSlice = (name: string, colour: string, value: number) => ({
    name,
    colour,
    value,
    total: countOf(value, 'day'),
  });

  return (
    <>
      <DayBars
        title="Focus minutes"
        days={dates}
        describe={formatDuration}
        series={[series('Focus', colours.accent, (day) => day.focusMinutes)]}
      />
      <DayBars
        title="Tasks completed and created"
        days={dates}
        describe={String}
        series={[
          series('Completed', colours.done, (day) => day.completed),
          series('Created', SWATCHES.Slate, (day) => day.created),
        ]}
      />
      <DayBars
        isStacked
        title="Planned minutes by kind"
        days={dates}
        describe={formatDuration}
        series={BLOCK_KINDS.map((kind) =>
          series(KIND_NAMES[kind], KIND_COLOURS[kind], (day) => day.planned[kind]),
        )}
      />
      <Pie
        title="Habit consistency"
        headline={habits.scheduled === 0 ? 'None due' : `${percentOf(habits.kept, habits.scheduled)}%`}
        slices={[
          habitSlice('Done', colours.done, habits.kept),
          habitSlice('Missed', colours.outline, habits.scheduled - habits.kept),
        ]}
      />
      <Pie
        title="Focus by category"
        headline={formatDuration(focusMinutes)}
        slices={focusByCategory.map(({ category, minutes }) => ({
          name: category?.name ?? 'No category',
          colour: category?.colour ?? colours.outline,
          value: minutes,
          total: `${formatDuration(minutes)} (${percentOf(minutes, focusMinutes)}%)`,
        }))}
      />
    </>
  );
}
