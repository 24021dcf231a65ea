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
  /** The scale from side to side, which is less for narrow lettering. */
  across: number;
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

interface Lettering {
  scale: number;
  across: number;
  rows: number;
}

/** With the company's name whole, in the largest lettering that costs the label nothing else. */
export function layOutLabel(content: LabelContent, modules: QrModules, size: LabelSize): LabelLayout {
  const { scale, titleScale } = LABEL_SIZES[size];
  const lettering = (tall: number, across: number, rows: number): Lettering => ({ scale: tall, across, rows });
  const smallest = arrange(content, modules, size, lettering(1, 1, 2));
  const choices = [
    lettering(titleScale, titleScale, 1),
    lettering(scale, scale, 1),
    lettering(scale, scale, 2),
    lettering(scale, scale - 1, 1),
    lettering(scale, scale - 1, 2),
    lettering(2, 1, 2),
  ];
  for (const choice of choices) {
    const { layout, isWhole } = arrange(content, modules, size, choice);
    if (isWhole && layout.showsGas === smallest.layout.showsGas) return layout;
  }
  return smallest.layout;
}

function arrange(
  content: LabelContent,
  modules: QrModules,
  size: LabelSize,
  name: Lettering,
): { layout: LabelLayout; isWhole: boolean } {
  const { inkWidth, module, scale, titleScale } = LABEL_SIZES[size];
  const [width, height] = [inkWidth * DOTS_PER_MM, LABEL_SIZES[size].height * DOTS_PER_MM];
  const margin = 2 * module;
  // A reader wants a clear border of four modules; the label's own edge supplies part of it on the left.
  const quiet = 3 * module;
  const runs: TextRun[] = [];
  const columnsFrom = (x: number, at: number): number => Math.floor((width - margin - x) / (CELL.width * at));

  function write(lines: readonly string[], x: number, y: number, at: number, bold: boolean, across = at): number {
    runs.push(...lines.map((text, row) => ({ x, y: y + row * CELL.height * at, scale: at, across, bold, text })));
    return y + lines.length * CELL.height * at;
  }

  const nameLines = (rows: number): string[] => wrap(content.company, columnsFrom(margin, name.across), rows);
  // Bold would close up lettering that is one dot wide.
  const below = write(nameLines(name.rows), margin, margin, name.scale, name.across > 1, name.across);

  const top = Math.max(margin + 8 * titleScale, below - 2 * name.scale) + quiet;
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
  const layout = { size, width, height, boxes: boxes.map(centred), runs: runs.map(centred), showsGas };
  return { layout, isWhole: nameLines(Infinity).length <= name.rows && bottom <= height - margin };
}
