import { InsightsView } from '@/modules/insights/InsightsView';
import { TabScreen } from './TabScreen';

export function InsightsScreen() {
  return (
    <TabScreen kicker="Where your time goes" title="Insights">
      <InsightsView />
    </TabScreen>
  );
}
