import { colors, fonts } from '@/constants/theme';
import { PAGE_STYLE, type PdfService } from '@/services/device/pdf';

const LETTER_WIDTH_PX = 816;

function createButton(label: string, onClick: () => void): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = label;
  button.onclick = onClick;
  button.style.cssText = `border: 0; background: none; color: ${colors.primary}; font: 15px ${fonts.semibold}`;
  return button;
}

/** Scales a Letter page to the window. It does not apply to printing. */
function buildScreenStyle(): string {
  const zoom = Math.min(1, window.innerWidth / LETTER_WIDTH_PX);
  return `<style media="screen">body { zoom: ${zoom}; max-width: ${LETTER_WIDTH_PX}px; margin: auto; padding: 40pt }</style>`;
}

/** A page cannot write a PDF, so the file holds the HTML, and sharing shows it in a dialog. */
export const previewPdfService: PdfService = {
  renderPdf: async (html) => new TextEncoder().encode(html + PAGE_STYLE),

  async sharePdf(fileUri, title) {
    const frame = document.createElement('iframe');
    frame.title = title;
    frame.srcdoc = (await (await fetch(fileUri)).text()) + buildScreenStyle();
    frame.style.cssText =
      'grid-column: span 2; width: 100%; height: 100%; border: 0; background: white';

    const dialog = document.createElement('dialog');
    dialog.style.cssText = `display: grid; grid-template: 56px 1fr / 1fr 1fr; min-width: 100vw;
      min-height: 100vh; padding: 0; border: 0; background: ${colors.surface}`;
    dialog.onclose = () => dialog.remove();
    dialog.append(
      createButton('Close', () => dialog.close()),
      createButton('Print or save as PDF', () => frame.contentWindow?.print()),
      frame,
    );
    document.body.append(dialog);
    dialog.showModal();
  },
};
