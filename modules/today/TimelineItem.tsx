import { View, useWindowDimensions } from 'react-native';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import type { TimelineRow } from '@/domain/timeline';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { BlockCard } from '@/modules/calendar/BlockCard';
import { TaskRow } from '@/modules/tasks/row/TaskRow';
import { format } from '@/services/locale';
import { useAppSelector } from '@/store/hooks';
import { selectNow } from '@/store/selectors/data';

const RAIL_WIDTH = 48;

interface Props {
  row: TimelineRow;
  onUnfold(from: number, to: number): void;
}

function NowLine() {
  const styles = useStyles();
  const time = format.timeAt(useAppSelector(selectNow));
  return (
    <View style={styles.slim}>
      <Dot colour={useColours().accent} />
      <View style={[styles.line, styles.nowLine]} />
      <Text variant="small" tone="accentText">{`Now · ${time}`}</Text>
    </View>
  );
}

function Content({ row, onUnfold }: Props) {
  const styles = useStyles();
  switch (row.type) {
    case 'task':
      return <TaskRow task={row.task} showsDay={false} />;
    case 'block':
      return <BlockCard occurrence={row.slice.occurrence} />;
    case 'now':
      return <NowLine />;
    case 'emptyHour':
      return (
        <View style={styles.slim}>
          <View style={styles.line} />
        </View>
      );
    case 'fold': {
      const range = `${format.hour(row.from)} – ${format.hour(row.to)}`;
      return (
        <Touchable
          aria-label={`Show ${range}`}
          onPress={() => onUnfold(row.from, row.to)}
          style={styles.fold}
        >
          <Text variant="small" tone="muted">
            {range}
          </Text>
          <View style={styles.line} />
          <Icon name="chevron-down" size={14} />
        </Touchable>
      );
    }
  }
}

export function TimelineItem(props: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { hour, type } = props.row;
  return (
    <View style={styles.item}>
      {type !== 'fold' && (
        <Text
          variant="small"
          tone="muted"
          style={[type === 'emptyHour' ? styles.slimHour : styles.hour, { width: RAIL_WIDTH * fontScale }]}
        >
          {hour !== null && format.hour(hour)}
        </Text>
      )}
      <View style={layout.fill}>
        <Content {...props} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  item: { flexDirection: 'row' },
  hour: { paddingTop: SPACE.xs },
  slimHour: { paddingTop: 2 },
  slim: { minHeight: 28, paddingBottom: SPACE.sm, flexDirection: 'row', alignItems: 'center' },
  fold: {
    minHeight: TOUCH_TARGET,
    paddingBottom: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  line: { flex: 1, height: 1, backgroundColor: colours.border },
  nowLine: { height: 2, marginRight: SPACE.sm, backgroundColor: colours.accent },
}));
