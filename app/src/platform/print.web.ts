import type * as Phone from './print';

let frame: HTMLIFrameElement | undefined;

export const printHtml: typeof Phone.printHtml = async (html) => {
  // Some browsers return from `print` at once, so the frame stays until the next job.
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), { title: 'Print', srcdoc: html, tabIndex: -1 });
  frame = page;
  page.setAttribute('aria-hidden', 'true');
  page.style.cssText = 'position:fixed;left:-9999px;top:0;width:800px;height:1px;border:0';
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  await page.contentDocument?.fonts.ready;
  page.contentWindow?.print();
  return true;
};
