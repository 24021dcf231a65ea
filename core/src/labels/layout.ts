import type { LabelContent } from './content';

/** Thermal label printers have 203 dots to the inch. */
export const DOTS_PER_MM = 8;

/** A character's cell at scale 1, in dots. */
export const CELL = { width: 6, height: 10 } as const;

/** Sizes in mm. `inkWidth` fits the 48 mm, 72 mm and 104 mm print heads that take each roll. */
export const LABEL_SIZES = {
  small: { width: 50, height: 30, inkWidth: 48, module: 6, scale: 2, titleScale: 2 },
  medium: { width: 76, height: 51, inkWidth: 72, module: 8, scale: 2, titleScale: 3 },
  large: { width: 102, height: 76, inkWidth: 98, module: 11, scale: 3, titleScale: 4 },
} as const;

export type LabelSize = keyof typeof LABEL_SIZES;

/** A QR code's rows, true where dark. */
export type QrModules = readonly (readonly boolean[])[];

export interface TextRun {
  x: number;
  y: number;
  scale: number;
  bold: boolean;
  text: string;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A label in printer dots. The bitmap and the SVG are both drawn from it. */
export interface LabelLayout {
  size: LabelSize;
  width: number;
  height: number;
  boxes: Box[];
  runs: TextRun[];
  showsGas: boolean;
}

/** Breaks at spaces, and inside a word only when it is longer than a line. Text that is cut short ends in dots. */
function wrap(text: string, columns: number, rows: number): string[] {
  const words = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const lines = words.match(new RegExp(`\\S.{0,${columns - 1}}(?= |$)|\\S{${columns}}`, 'gu')) ?? [];
  if (lines.length <= rows) return lines;
  return [...lines.slice(0, rows - 1), `${[...(lines[rows - 1] ?? '')].slice(0, columns - 3).join('')}...`];
}

export function layOutLabel(content: LabelContent, modules: QrModules, size: LabelSize): LabelLayout {
  const { inkWidth, module, scale, titleScale } = LABEL_SIZES[size];
  const [width, height] = [inkWidth * DOTS_PER_MM, LABEL_SIZES[size].height * DOTS_PER_MM];
  const margin = 2 * module;
  // A reader wants a clear border of four modules; the label's own edge supplies part of it on the left.
  const quiet = 3 * module;
  const runs: TextRun[] = [];
  const columnsFrom = (x: number, at: number): number => Math.floor((width - margin - x) / (CELL.width * at));

  function write(lines: readonly string[], x: number, y: number, at: number, bold: boolean): number {
    runs.push(...lines.map((text, row) => ({ x, y: y + row * CELL.height * at, scale: at, bold, text })));
    return y + lines.length * CELL.height * at;
  }

  const fitsLarge = content.company.length <= columnsFrom(margin, titleScale);
  const nameScale = fitsLarge ? titleScale : scale;
  write(wrap(content.company, columnsFrom(margin, nameScale), 1), margin, margin, nameScale, true);

  const top = margin + 8 * titleScale + quiet;
  const side = modules.length * module;
  const boxes: Box[] = modules.flatMap((row, y) =>
    row.flatMap((dark, x) =>
      dark ? [{ x: margin + x * module, y: top + y * module, width: module, height: module }] : [],
    ),
  );

  const left = margin + side + quiet;
  const columns = columnsFrom(left, scale);
  let y = write(wrap(content.phone, columns, 1), left, top, scale, true) + 4 * scale;
  for (const [caption, value] of [
    ['Model', content.model],
    ['Serial', content.serial],
  ] as const) {
    if (!value.trim()) continue;
    y = write([caption], left, y, scale, false);
    y = write(wrap(value, columns, 2), left, y, scale, true) + 4 * scale;
  }

  const rule = Math.max(y, top + side + quiet);
  const gas = content.gas.flatMap((line) => wrap(line, columnsFrom(margin, scale), 2));
  const showsGas = gas.length > 0 && rule + (gas.length * CELL.height + 5) * scale <= height - margin;
  if (showsGas) {
    boxes.push({ x: margin, y: rule, width: width - 2 * margin, height: 2 });
    write(gas, margin, rule + 5 * scale, scale, false);
  }
  const bottom = Math.max(top + side, ...runs.map((run) => run.y + 7 * run.scale));
  const centred = <Mark extends { y: number }>(mark: Mark): Mark => ({
    ...mark,
    y: mark.y + ((height - margin - bottom) >> 1),
  });
  return { size, width, height, boxes: boxes.map(centred), runs: runs.map(centred), showsGas };
}
