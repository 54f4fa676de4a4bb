import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipStrip } from '@/components/ChipStrip';
import type { Choice } from '@/components/form/Choices';
import { GUTTER, SPACE } from '@/constants/layout';
import { NO_FILTERS, type TaskFilters, hasFilters } from '@/domain/tasks/search';
import { toggled } from '@/domain/toggle';
import { useColours } from '@/hooks/useTheme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCategories, selectTags } from '@/store/selectors/data';
import { selectTaskFilters } from '@/store/selectors/tasks';
import { taskFiltersSet } from '@/store/taskFilters';
import { priorityChoices } from '../priorities';

export function FilterChips() {
  const dispatch = useAppDispatch();
  const colours = useColours();
  const filters = useAppSelector(selectTaskFilters);
  const categories = useAppSelector(selectCategories);
  const tags = useAppSelector(selectTags);

  function chips(kind: keyof TaskFilters, options: Choice<string | number>[]) {
    const chosen: (string | number)[] = filters[kind];
    return options.map(({ value, ...look }) => (
      <Chip
        key={value}
        {...look}
        role="checkbox"
        isSelected={chosen.includes(value)}
        onPress={() => dispatch(taskFiltersSet({ ...filters, [kind]: toggled(chosen, value) }))}
      />
    ));
  }

  return (
    <View style={styles.bar}>
      <ChipStrip>
        {chips('priorities', priorityChoices(colours, [3, 2, 1]))}
        {chips(
          'categoryIds',
          categories.map(({ id, name, colour }) => ({ value: id, label: name, dot: colour })),
        )}
        {chips(
          'tagIds',
          tags.map(({ id, name }) => ({ value: id, label: `#${name}` })),
        )}
      </ChipStrip>
      {hasFilters(filters) && (
        <View style={styles.clear}>
          <Chip
            icon="x"
            label="Clear"
            aria-label="Clear filters"
            onPress={() => dispatch(taskFiltersSet(NO_FILTERS))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: SPACE.xs },
  clear: { paddingLeft: SPACE.sm, paddingRight: GUTTER },
});
