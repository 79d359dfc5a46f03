import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN, paperIn } from '@/lib/constants/paper';
import type { Printer } from '@/types/printer';

export const printer: Printer = {
  async print({ html, fileName }) {
    const { uri } = await printToFileAsync({
      html,
      ...paperIn(getLocales()[0].regionCode),
      // iOS takes its margins from here, and Android from the page's own CSS.
      margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
      // Android would otherwise print at the phone's text size.
      textZoom: 100,
    });
    // The library names its file at random, and whoever receives the book would see that name.
    const named = new File(Paths.cache, fileName);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },
};
