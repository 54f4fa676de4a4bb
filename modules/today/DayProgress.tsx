import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import { formatDuration } from '@/domain/format';
import { percentOf } from '@/domain/percent';
import { useAppSelector } from '@/store/hooks';
import { selectDayProgress } from '@/store/selectors/tasks';

export function DayProgress() {
  const { done, total, minutesLeft } = useAppSelector(selectDayProgress);
  if (total === 0) return null;
  return (
    <View style={styles.progress}>
      <Text variant="label" tone="muted">
        {`${done} of ${total} done${minutesLeft > 0 ? ` · ${formatDuration(minutesLeft)} left` : ''}`}
      </Text>
      <ProgressBar label="Today's progress" percent={percentOf(done, total)} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACE.sm, paddingBottom: SPACE.md } });
