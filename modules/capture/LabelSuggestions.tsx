import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout';
import { chooseTags } from '@/domain/tasks/entry';
import { type Suggestion, suggestLabels } from '@/domain/tasks/suggestions';
import { useAppSelector } from '@/store/hooks';
import { selectTags } from '@/store/selectors/data';
import type { CaptureControls } from './useCapture';

export function LabelSuggestions({
  capture: { entry, context, shared, setEntry },
}: {
  capture: CaptureControls;
}) {
  const tags = useAppSelector(selectTags).map(({ name }) => name);
  const suggestions = suggestLabels(entry.text, { '#': tags, '@': context.categories });
  if (suggestions.length === 0) return null;

  function accept({ sign, name, stem }: Suggestion) {
    // A tag that the editor made may have a name that cannot be typed as one #word.
    if (sign === '@' || /^\p{L}[\p{L}\p{N}-]*$/u.test(name))
      return setEntry({ ...entry, text: `${stem}${sign}${name} ` });
    const unfinished = entry.text.slice(stem.length + 1);
    setEntry(
      chooseTags({ ...entry, text: stem }, context, [
        ...shared.tags.filter((tag) => tag !== unfinished),
        name,
      ]),
    );
  }

  return (
    <View style={layout.wrap}>
      {suggestions.map((one) => (
        <Chip
          key={one.name}
          icon="corner-down-left"
          label={one.sign + one.name}
          onPress={() => accept(one)}
        />
      ))}
    </View>
  );
}
