const KINDS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export type FileName = `${string}.${keyof typeof KINDS}`;

export function kindOf(fileName: FileName): { mimeType: string; UTI: string } {
  return KINDS[fileName.slice(-3) as keyof typeof KINDS];
}
