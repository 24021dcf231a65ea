import type * as Phone from './images';

export const holdBytes: typeof Phone.holdBytes = (bytes, mime) => {
  const uri = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mime }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};

// expo-image-manipulator resamples in JavaScript in a browser, where a canvas does it natively.
export const encodeImage: typeof Phone.encodeImage = async (uri, { maxSide, type, quality, turn = 0 }) => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, maxSide / Math.max(image.naturalWidth, image.naturalHeight));
  const across = Math.max(1, Math.round(image.naturalWidth * scale));
  const down = Math.max(1, Math.round(image.naturalHeight * scale));
  const [width, height] = turn % 180 ? [down, across] : [across, down];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  if (type === 'jpeg') {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  if (turn) context.rotate((turn * Math.PI) / 180);
  context.drawImage(image, -across / 2, -down / 2, across, down);
  const blob = await canvas.convertToBlob({ type: `image/${type}`, quality });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), mime: blob.type, width, height };
};
