import type { Photo, PhotoViewProps } from '../../src/services/CameraService';

const PORTRAIT_PATH = 'M150 110a50 50 0 1 0 .1 0zM60 330a90 105 0 0 1 180 0z';

/** Fill colours and SVG paths, on a canvas of 300 by 400. */
const DRAWINGS = {
  front: [
    ['#c9d6e8', 'M0 0h300v400H0z'],
    ['#51678a', `${PORTRAIT_PATH}M60 330h180v70H60z`],
  ],
  back: [
    ['#4a4238', 'M0 0h300v400H0z'],
    ['#eef1f5', 'M20 118h260v164H20z'],
    [
      '#9fb0c8',
      'M36 140h140v12H36zM36 172h110v8H36zM36 194h130v8H36zM36 216h90v8H36zM196 160h68v90h-68z',
    ],
  ],
} as const;

export async function drawSamplePhoto(
  position: PhotoViewProps['position']
): Promise<Photo> {
  const canvas = new OffscreenCanvas(900, 1200);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.scale(3, 3);
  for (const [color, path] of DRAWINGS[position]) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(jpeg), uploadPart: jpeg };
}
