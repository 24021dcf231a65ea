/** As expo-print does: load the HTML, wait for nothing more, and print it on 595 × 842 points with no margins. */
export async function printWithChromium(page, html) {
  await page.setContent(html);
  return page.pdf({ width: `${595 / 72}in`, height: `${842 / 72}in` });
}

/** Runs in a page that shows a document's HTML. Lists the text that the engine drew outside the margins or over other text. */
export function drawnFaults() {
  const faults = [];
  for (const sheet of document.querySelectorAll('svg')) {
    const unit = sheet.viewBox.baseVal.width / 595;
    const lines = [...sheet.querySelectorAll('text')].map((line) => {
      const { x, width } = line.getBBox();
      return {
        left: x / unit,
        right: (x + width) / unit,
        y: Number(line.getAttribute('y')) / unit,
        text: line.textContent,
      };
    });
    for (const a of lines) {
      if (a.left < 34 || a.right > 561) faults.push(`Outside the margins: ${a.text}`);
      const hit = lines.find((b) => b !== a && Math.abs(a.y - b.y) < 5 && a.left <= b.left && b.left < a.right - 1);
      if (hit) faults.push(`${a.text} runs into ${hit.text}`);
    }
  }
  if ([...document.fonts].some(({ status }) => status !== 'loaded')) faults.push('A font did not load');
  return faults;
}
