import type { TextFile } from '@/domain/backup/writeExport';
import { useSubmit } from '@/hooks/useSubmit';
import { shareFile } from '@/services/files';

export function useExport(makeFile: () => TextFile | Promise<TextFile>) {
  const { submit, hasFailed } = useSubmit();
  async function share() {
    await shareFile(await makeFile());
    return true;
  }
  return { start: () => void submit(share), problem: hasFailed && "Couldn't export, try again" };
}
