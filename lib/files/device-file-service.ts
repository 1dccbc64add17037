import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, OutgoingFile, PickedFile } from '@/lib/files/file-service';

/** Mail and cloud apps rename files and change their MIME type, so callers validate the content. */
const ANY_MIME_TYPE = '*/*';

async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  // The file is not deleted: on Android the receiving app may read it after shareAsync resolves.
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function pickFile(): Promise<PickedFile | null> {
  // expo-file-system also reports a picker error as a cancellation.
  const selection = await File.pickFileAsync({ mimeTypes: [ANY_MIME_TYPE] });
  if (selection.canceled) {
    return null;
  }
  const file = selection.result;
  // Despite its declared type, the native `size` is null when the metadata cannot be read.
  return { sizeBytes: file.size ?? 0, readBytes: () => file.bytes() };
}

export function createDeviceFileService(): FileService {
  return { shareFile, pickFile };
}
