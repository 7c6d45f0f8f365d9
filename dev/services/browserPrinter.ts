import type { Printer } from '../../src/domain/ports/system';

export const browserPrinter: Printer = {
  async printHtml(html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
    await new Promise(resolve => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
    frame.remove();
  },
};
