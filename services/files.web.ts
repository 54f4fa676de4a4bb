import { getDocumentAsync } from 'expo-document-picker';
import type { TextFile } from '@/domain/backup/writeExport';
import type { PickedFile } from './types';

const DOWNLOAD_GRACE_MS = 60_000;

export async function shareFile({ name, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

export async function pickFile(): Promise<PickedFile | null> {
  return (await getDocumentAsync()).assets?.[0]?.file ?? null;
}
