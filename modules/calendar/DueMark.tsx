import { useNavigation } from '@react-navigation/native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/layout';
import type { DueSpot } from '@/domain/tasks/dueSpots';
import { themedStyles } from '@/hooks/useTheme';
import { format } from '@/services/locale';
import { heightOf } from './grid';

const SIZE = 24;

interface Props {
  spot: DueSpot;
  /** The distance from the grid's right edge. */
  right: number;
  showsTitle: boolean;
  onShowAll(): void;
}

/** Marks the time at which one task, or several close together, are due. */
export function DueMark({ spot: { minute, tasks }, right, showsTitle, onShowAll }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const title = only?.title ?? `${tasks.length} tasks`;
  return (
    <Touchable
      aria-label={`Due ${format.time(minute)}: ${title}`}
      hitSlop={10}
      onPress={() => (only ? navigation.navigate('TaskEditor', { taskId: only.id }) : onShowAll())}
      style={[
        styles.mark,
        showsTitle && styles.titled,
        { top: Math.max(0, heightOf(minute) - SIZE / 2), right },
      ]}
    >
      <Icon name="flag" size={12} tone="accentText" />
      {showsTitle && (
        <Text variant="small" numberOfLines={1} style={layout.shrink}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  mark: {
    position: 'absolute',
    minWidth: SIZE,
    minHeight: SIZE,
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: SIZE / 2,
    borderWidth: 1,
    borderColor: colours.accent,
    backgroundColor: colours.card,
  },
  titled: { paddingHorizontal: SPACE.sm },
}));
