import { printInBrowser } from '@curve-sketch/typeset/browserPrint';
import { type PrintDocument } from '@curve-sketch/typeset/print';

export const documentAction: 'sharePdf' | 'print' = 'print';

export const webAppAddress: string | null = location.origin;

export const handOver = async (document: PrintDocument): Promise<void> => printInBrowser(document);
