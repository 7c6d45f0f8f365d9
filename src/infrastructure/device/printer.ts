import NativePrint from 'react-native-print';
import type { Printer } from '../../domain/ports/system';

/**
 * The library passes no paper size, margins or scale, and iOS preselects double-sided printing.
 * Both platforms also resolve when the dialog is cancelled, on Android with the value of a success.
 */
export const printer: Printer = {
  async printHtml(html, jobName) {
    await NativePrint.print({ html, jobName });
  },
};
