import { StyleSheet, View } from 'react-native';
import { CheckCircle } from '@/components/CheckCircle';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import type { TaskDraft } from '@/domain/tasks/draft';
import { dueOf, describeDue, toDueAt } from '@/domain/tasks/due';
import { format } from '@/services/locale';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/data';

const MOST_SHOWN = 4;

/** The titles as they will be saved. Several tasks also show their days, which the chips cannot. */
export function Preview({ drafts }: { drafts: TaskDraft[] }) {
  const today = useAppSelector(selectToday);
  return (
    <View style={styles.preview}>
      {drafts.slice(0, MOST_SHOWN).map(({ title, day, time }, index) => {
        const due = drafts.length > 1 ? dueOf({ dueAt: toDueAt(day, time) }) : null;
        return (
          <View key={index} style={layout.row}>
            <CheckCircle isChecked={false} size={16} />
            <Text variant="strong" numberOfLines={1} style={layout.fill}>
              {title}
            </Text>
            {due && (
              <Text variant="caption" tone="muted">
                {describeDue(due, today, format)}
              </Text>
            )}
          </View>
        );
      })}
      {drafts.length > MOST_SHOWN && (
        <Text variant="caption" tone="muted">
          and {drafts.length - MOST_SHOWN} more
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: SPACE.xs, paddingHorizontal: SPACE.xs } });
