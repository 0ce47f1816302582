import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet with a PDF. */
export async function sharePdf(fileName: string, bytes: Uint8Array): Promise<void> {
  // Left in the cache afterwards: the receiving app may read it long after the sheet closes.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: fileName,
  });
}
