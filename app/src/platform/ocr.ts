import { textInRows } from '@hvac/core/labels/plate/rows';
import TextRecognition from '@react-native-ml-kit/text-recognition';

/** The text in an upright picture, row by row. It is read on the device. */
export async function recogniseText(uri: string): Promise<string> {
  const { blocks, text } = await TextRecognition.recognize(uri);
  const lines = blocks.flatMap((block) => block.lines);
  const placed = lines.flatMap((line) => (line.cornerPoints ? [{ text: line.text, corners: line.cornerPoints }] : []));
  return placed.length === lines.length ? textInRows(placed) : text;
}
