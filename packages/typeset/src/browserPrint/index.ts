/// <reference lib="dom" />
import type { PrintDocument } from '../print';

const HOST_ID = 'print-host';

const IN_PLACE_OF_THE_PAGE = `
#${HOST_ID} { display: none }
@media print {
  html, body { height: auto !important; overflow: visible !important; display: block !important; background: none !important; color-scheme: light !important }
  body > :not(#${HOST_ID}) { display: none !important }
  #${HOST_ID} { display: block }
}`;

/**
 * Opens the print dialog for a document. It stands in the page itself, shown only on paper: phones' browsers print
 * frames unreliably, and a new window would need a looser content security policy.
 */
export function printInBrowser({ title, body, styles }: PrintDocument): void {
  document.getElementById(HOST_ID)?.remove();
  const host = Object.assign(document.createElement('div'), { id: HOST_ID, innerHTML: body });
  host.append(Object.assign(document.createElement('style'), { textContent: styles + IN_PLACE_OF_THE_PAGE }));
  document.body.append(host);

  // The browser names the file after the title.
  const pageTitle = document.title;
  document.title = title;

  // Phones report `afterprint` before they have read the page, so it is put back only when the user returns to it.
  const returned = new AbortController();
  const restore = (): void => {
    host.remove();
    if (document.title === title) document.title = pageTitle;
    returned.abort();
  };
  for (const event of ['pointerdown', 'keydown', 'popstate']) {
    window.addEventListener(event, restore, { capture: true, signal: returned.signal });
  }
  window.print();
}
