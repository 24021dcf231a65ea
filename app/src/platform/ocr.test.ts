import { parsePlate } from '@hvac/core/labels/plate/parse';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { expect, test, vi } from 'vitest';
import { recogniseText } from './ocr';

vi.mock('@react-native-ml-kit/text-recognition', () => ({ default: { recognize: vi.fn() } }));

const column = (x, texts) => ({
  lines: texts.map((text, row) => {
    const y = row * 40 + x / 20;
    const corners = [
      [x, y],
      [x + 200, y + 10],
      [x + 200, y + 34],
      [x, y + 24],
    ];
    return { text, cornerPoints: corners.map(([across, down]) => ({ x: across, y: down })) };
  }),
});

test("ML Kit's blocks are put back into the plate's rows", async () => {
  const blocks = [column(600, ['RXM35R5V1B', '0.76 kg', '32 kg']), column(0, ['MODEL', 'R32', 'WEIGHT'])];
  vi.mocked(TextRecognition.recognize).mockResolvedValue({ text: '', blocks });
  const text = await recogniseText('file:///plate.jpeg');
  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///plate.jpeg');
  expect(text).toBe('MODEL  RXM35R5V1B\nR32  0.76 kg\nWEIGHT  32 kg');
  expect(parsePlate(text)).toMatchObject({ model: 'RXM35R5V1B', chargeKg: 0.76 });
});

test('lines with no corners are left in the order that they came', async () => {
  vi.mocked(TextRecognition.recognize).mockResolvedValue({
    text: 'MODEL\nX100',
    blocks: [{ lines: [{ text: 'MODEL' }] }],
  });
  expect(await recogniseText('file:///plate.jpeg')).toBe('MODEL\nX100');
});
