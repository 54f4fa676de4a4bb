import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { TextFile } from '@/domain/backup/writeExport';
import type { PickedFile } from './types';

/** Android's share intent cannot be trusted with more text than this. */
const LONGEST_SHARED_TEXT_BYTES = 100 * 1024;

const EXPORTS_FOLDER = 'exports';
/** Where expo-document-picker copies the file that was chosen. */
const PICKED_FOLDER = 'DocumentPicker';

const fitsShareSheet = (text: string) =>
  text.length <= LONGEST_SHARED_TEXT_BYTES &&
  new TextEncoder().encode(text).length <= LONGEST_SHARED_TEXT_BYTES;

export async function shareFile({ name, text }: TextFile): Promise<void> {
  if (fitsShareSheet(text)) {
    await Share.share({ title: name, message: text });
    return;
  }
  const file = new File(Paths.cache, EXPORTS_FOLDER, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Any file may be chosen, since people rename exports. Null if they chose none. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { size: file.size, text: () => file.text() };
}

/** Exports stay in the cache, since the app that they were shared with may read them late. */
export function deleteCachedFiles(): void {
  for (const name of [EXPORTS_FOLDER, PICKED_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
