import type { TextStyle } from './marks';

export const MARGIN = 36;
export const WIDTH = 523;
export const GUTTER = 17;
export const HALF: number = (WIDTH - GUTTER) / 2;

export const ink = {
  heading: '#0B1E3F',
  text: '#1E293B',
  muted: '#566378',
  line: '#D5DCE6',
  panel: '#F3F5F9',
  paper: '#FFFFFF',
  pass: '#047857',
  warn: '#92400E',
  warnFill: '#FEF3C7',
  fail: '#B91C1C',
  failFill: '#FEECEC',
} as const;

export const type = {
  title: { size: 19, bold: true, colour: ink.heading },
  figure: { size: 12, bold: true, colour: ink.heading },
  name: { size: 10.5, bold: true, colour: ink.heading },
  heading: { size: 9.5, bold: true, colour: ink.heading },
  subheading: { size: 8, bold: true, colour: ink.heading },
  body: { size: 8.5, colour: ink.text },
  strong: { size: 8.5, bold: true, colour: ink.text },
  label: { size: 8, colour: ink.muted },
  small: { size: 7, colour: ink.muted },
  column: { size: 7, bold: true, colour: ink.muted },
} as const satisfies Record<string, TextStyle>;
