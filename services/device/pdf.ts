import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const MARGIN_PT = 40;

export const PAGE_STYLE = `<style>
  @page {
    size: letter;
    margin: ${MARGIN_PT}pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif }
  }
</style>`;

export interface PdfService {
  /** Prints `html` on Letter pages with margins, and leaves no file behind. */
  renderPdf(html: string): Promise<Uint8Array>;
  /** Resolves when the share sheet closes. The receiving app can read `fileUri` after that. */
  sharePdf(fileUri: string, title: string): Promise<void>;
}

/** expo-print takes page margins from an option on iOS, and from CSS on Android. */
function getPrintOptions(html: string): FilePrintOptions {
  const margins = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };
  return Platform.OS === 'ios' ? { html, margins } : { html: html + PAGE_STYLE, textZoom: 100 };
}

export const devicePdfService: PdfService = {
  async renderPdf(html) {
    // In Expo Go on Android, `uri` is outside the directories that expo-file-system can access.
    const { uri, base64 } = await printToFileAsync({ ...getPrintOptions(html), base64: true });
    const cacheFile = new File(uri);
    if (cacheFile.exists) cacheFile.delete();
    if (!base64) throw new Error(`printToFileAsync returned no base64 data for ${uri}`);
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },

  sharePdf: (fileUri, title) =>
    shareAsync(fileUri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
};
