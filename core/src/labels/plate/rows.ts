interface Point {
  x: number;
  y: number;
}

/** A line of recognised text. Its corners run clockwise from the top left of the text as it reads. */
export interface TextLine {
  text: string;
  corners: readonly [Point, Point, Point, Point];
}

/**
 * Puts lines back into the plate's rows. A recogniser that finds blocks gives a table's columns one after another, which
 * parts each label from its value. Cells are joined by two spaces.
 */
export function textInRows(lines: readonly TextLine[]): string {
  // The longest lines say most about how the picture is turned.
  const along = (axis: 'x' | 'y'): number =>
    lines.reduce((sum, { corners }) => sum + corners[1][axis] - corners[0][axis], 0);
  const tilt = Math.atan2(along('y'), along('x'));
  const level = ({ x, y }: Point): Point => ({
    x: x * Math.cos(tilt) + y * Math.sin(tilt),
    y: y * Math.cos(tilt) - x * Math.sin(tilt),
  });
  const cells = lines
    .map(({ text, corners }) => {
      const [top, bottom] = [level(corners[0]), level(corners[3])];
      return { text, left: top.x, middle: (top.y + bottom.y) / 2, height: Math.abs(bottom.y - top.y) };
    })
    .sort((a, b) => a.middle - b.middle);

  const rows: (typeof cells)[] = [];
  for (const cell of cells) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (first && cell.middle - first.middle < 0.6 * Math.min(cell.height, first.height)) row.push(cell);
    else rows.push([cell]);
  }
  return rows
    .map((row) =>
      row
        .sort((a, b) => a.left - b.left)
        .map(({ text }) => text)
        .join('  '),
    )
    .join('\n');
}
