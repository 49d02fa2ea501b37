import { A4, htmlOf, type PrintDocument } from '@curve-sketch/typeset/print';
import { printAsync, printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { backendAddress } from '../../data/content/backendAddress';

export const documentAction: 'sharePdf' | 'print' = 'sharePdf';

/** The backend serves the web app too. */
export const webAppAddress: string | null = backendAddress;

export async function handOver(document: PrintDocument): Promise<void> {
  const { width, height, margin } = A4;
  // Android takes its margins from the document, iOS from here.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html: htmlOf(document), width, height, margins });
  if (!(await isAvailableAsync())) return printAsync({ uri });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: document.title });
}
