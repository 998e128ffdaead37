import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { DocumentService } from '~/lib/services/services';

const MARGIN_POINTS = 40;

const A4_PAGE_OPTIONS = {
  width: 595,
  height: 842,
  // iOS takes its margins from here, and Android from the HTML's `@page` rule.
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
  // Android would apply the system's font scale to the document.
  textZoom: 100,
};

const getReportDirectory = () => new Directory(Paths.cache, 'reports');

export const documentService: DocumentService = {
  async printPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_OPTIONS });
    const directory = getReportDirectory();
    directory.create({ idempotent: true });
    // expo-print names the file with a UUID, and the recipient sees the file's name.
    const namedFile = new File(directory, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async deleteAllFiles() {
    const directory = getReportDirectory();
    if (directory.exists) directory.delete();
  },
};
