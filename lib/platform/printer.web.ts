import type { Printer } from '@/types/printer';

// Kept until the next printout: some browsers return from print() while their dialog still needs the frame.
let frame: HTMLIFrameElement | undefined;

// On the web, expo-print ignores the HTML and prints the app's own page.
export const printer: Printer = {
  async print({ html, fileName }) {
    frame?.remove();
    const page = (frame = document.createElement('iframe'));
    page.title = fileName;
    page.inert = true;
    page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    page.srcdoc = html;
    await new Promise((resolve) => {
      page.onload = resolve;
      document.body.append(page);
    });
    // The dialog takes the file's name from the outer page's title.
    const { title } = document;
    document.title = fileName.replace(/\.pdf$/, '');
    page.contentWindow?.print();
    document.title = title;
  },
};
