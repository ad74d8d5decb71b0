import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareFile } from '@/shared/outbox';
import { discardTemporary } from '@/shared/lib/temporaryFile';
import { MARGIN_POINTS as MARGIN } from './html';

/** iOS takes them from here, and Android from the page's style. */
const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    // iOS reports a closed print dialog as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE')
      throw error;
  }
}

export async function sharePdf(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins });
  const pdf = await new File(uri).bytes().finally(() => discardTemporary(uri));
  await shareFile({ title, kind: 'pdf', write: (append) => append(pdf) });
}
