import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { kindOf, type FileName } from './fileKinds';

/** Opens the share sheet with a file. */
export async function shareFile(fileName: FileName, bytes: Uint8Array): Promise<void> {
  // Left in the cache afterwards: the receiving app may read it long after the sheet closes.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { ...kindOf(fileName), dialogTitle: fileName });
}
