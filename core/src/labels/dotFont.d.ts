declare module 'oled-font-5x7' {
  /** Each glyph is `width` columns, with the top dot in the lowest bit. */
  const font: { width: number; height: number; fontData: number[]; lookup: string[] };
  export default font;
}
