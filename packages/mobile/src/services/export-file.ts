import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

type Fill = (append: (text: string) => void) => Promise<void>;

function exportsFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** The file outlasts the share sheet, because the app that was chosen may read it later. */
export async function shareCsv(name: string, fill: Fill): Promise<void> {
  removeExports();
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true });
  await fill((text) => file.write(text, { append: true }));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function removeExports(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}
