import { printToFileAsync } from 'expo-print';

import { devicePdfService } from './pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

it('returns the bytes of a PDF whose URI is not readable', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///unscoped/Print/a.pdf', base64: 'JVAA/w==' });

  expect(await devicePdfService.renderPdf('<p>')).toEqual(Uint8Array.of(0x25, 0x50, 0x00, 0xff));
});
