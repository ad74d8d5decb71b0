const FRAME_ID = 'printout';

// In a browser expo-print ignores the HTML and prints the screen.
export async function printPage(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: 'Printout',
    hidden: true,
    srcdoc: html,
  });
  frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser makes its PDFs in the print dialog. */
export const sharePdf = printPage;
