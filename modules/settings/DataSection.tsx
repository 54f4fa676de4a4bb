import { useState } from 'react';
import { View } from 'react-native';
import { Confirm } from '@/components/Confirm';
import { ErrorText } from '@/components/ErrorText';
import { MenuRow } from '@/components/MenuRow';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/layout';
import type { UserData } from '@/domain/records';
import { deleteCachedFiles } from '@/services/files';
import { deleteAllData, exportData, replaceData } from '@/store/backup';
import { useAppDispatch } from '@/store/hooks';
import { chooseExport, describeContents } from './chooseExport';
import { Section } from './Section';
import { useExport } from './useExport';

export function DataSection() {
  const dispatch = useAppDispatch();
  const exporting = useExport(() => dispatch(exportData()));
  const [offered, setOffered] = useState<UserData | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const [outcome, setOutcome] = useState<{ problem?: string; success?: string }>({});

  async function restore() {
    setOutcome({});
    const result = await chooseExport();
    if (result && 'data' in result) setOffered(result.data);
    else if (result) setOutcome({ problem: `${result.problem} Nothing was changed.` });
  }

  async function deleteEverything() {
    deleteCachedFiles();
    return dispatch(deleteAllData());
  }

  return (
    <Section isMenu title="Your data">
      <MenuRow icon="upload" label="Export data" onPress={exporting.start} />
      <MenuRow icon="download" label="Restore from export" onPress={() => void restore()} />
      <MenuRow isDanger icon="trash-2" label="Delete all data" onPress={() => setIsDeleting(true)} />
      <View style={{ gap: SPACE.sm, paddingBottom: SPACE.md }}>
        <ErrorText message={exporting.problem || outcome.problem} />
        <Text
          role="status"
          aria-live="polite"
          variant="caption"
          tone={outcome.success ? 'doneText' : 'muted'}
        >
          {outcome.success ?? 'Everything stays on this device, so an export is your only backup.'}
        </Text>
      </View>
      {offered && (
        <Confirm
          title="Replace everything with this export?"
          message={`It holds ${describeContents(offered)}. What is in the planner now will be lost.`}
          answers={[{ label: 'Replace', perform: () => dispatch(replaceData(offered)) }]}
          onClose={() => setOffered(null)}
          onDone={() => setOutcome({ success: `Restored ${describeContents(offered)}.` })}
        />
      )}
      {isDeleting && (
        <Confirm
          title="Delete all data?"
          message="Every task, block, goal, habit and focus session goes, and every reminder is cancelled. This cannot be undone."
          answers={[{ label: 'Delete everything', perform: deleteEverything }]}
          onClose={() => setIsDeleting(false)}
          onDone={() => setOutcome({ success: 'All data was deleted.' })}
        />
      )}
    </Section>
  );
}
