import { type AccessibilityActionEvent, View } from 'react-native';
import { CheckCircle } from '@/components/CheckCircle';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { SwipeAction } from '@/components/swipe/SwipeRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { SEPARATOR } from '@/constants/typography';
import type { Task } from '@/domain/records';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { PRIORITY_COLOURS } from '../priorities';
import { useTaskDetails } from './useTaskDetails';

interface Props {
  task: Task;
  showsDay: boolean;
  /** The swipes, offered to screen readers as the row's actions. */
  actions: SwipeAction[];
  onToggle(): void;
  onOpen(): void;
  onMenu(): void;
}

export function TaskCard({ task, showsDay, actions, onToggle, onOpen, onMenu }: Props) {
  const styles = useStyles();
  const colours = useColours();
  const { when, isLate, isOverdue, hasReminder, facts } = useTaskDetails(task, showsDay);
  const rest = facts.join(SEPARATOR);
  const isDone = task.status === 'done';
  const whenTone = isLate ? 'dangerText' : 'muted';
  const spoken = [`Edit ${task.title}`, when, ...facts, isLate && 'late', hasReminder && 'reminder set'];
  const perform = ({ nativeEvent }: AccessibilityActionEvent) =>
    actions.find(({ label }) => label === nativeEvent.actionName)?.perform();

  return (
    <View style={[styles.card, isOverdue && styles.overdue]}>
      {task.priority > 0 && !isDone && (
        <View style={[styles.edge, { backgroundColor: colours[PRIORITY_COLOURS[task.priority]] }]} />
      )}
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={isDone}
        onPress={onToggle}
        style={styles.check}
      >
        <CheckCircle isChecked={isDone} />
      </Touchable>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={perform}
        onPress={onOpen}
        style={styles.body}
      >
        <Text
          variant="strong"
          tone={isDone ? 'muted' : 'text'}
          numberOfLines={2}
          style={isDone && styles.struck}
        >
          {task.title}
        </Text>
        {(when !== '' || hasReminder || rest !== '') && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {when !== '' && (
              <Text variant="caption" tone={whenTone}>
                {hasReminder ? `${when} ` : when}
              </Text>
            )}
            {hasReminder && <Icon name="bell" size={12} tone={whenTone} />}
            {rest !== '' && (when !== '' || hasReminder ? `${SEPARATOR}${rest}` : rest)}
          </Text>
        )}
      </Touchable>
      <IconButton
        isBare
        icon="more-vertical"
        tone="outline"
        label={`Actions for ${task.title}`}
        onPress={onMenu}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    minHeight: 58,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  overdue: { backgroundColor: colours.dangerSoft },
  edge: {
    position: 'absolute',
    left: 0,
    top: 14,
    bottom: 14,
    width: 3,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
  },
  check: { width: 52, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.sm },
  struck: { textDecorationLine: 'line-through' },
}));
