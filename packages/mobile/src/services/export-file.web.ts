type Fill = (append: (text: string) => void) => Promise<void>;

let lastExportUrl = '';

/** A browser has no share sheet for files, so this is a download. */
export async function shareCsv(name: string, fill: Fill): Promise<void> {
  removeExports();
  const parts: Blob[] = [];
  await fill((text) => parts.push(new Blob([text])));
  lastExportUrl = URL.createObjectURL(new Blob(parts, { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href: lastExportUrl, download: name }).click();
}

export function removeExports(): void {
  URL.revokeObjectURL(lastExportUrl);
}
