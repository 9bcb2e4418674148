import { MAX_FACES_IN_PICTURE } from '@hearthroll/contracts';
import faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { clamp } from 'es-toolkit';
import sharp, { type Region } from 'sharp';
import { fromPixels, type Pixels, toPixels } from '../../media/decode/pixels';
import { type Size, sizeFor } from '../../media/decode/sizes';
import type { FoundFace } from '../types';
import { bestFit, centreOf, type Point } from './alignment';
import { tf, weightsIn } from './tensorflow';

type Box = Point & Size;

const MAX_PIXELS = 6_000_000;
const DETECTOR_SIDE_PX = 512;
const CLOSE_UP_SIDE_PX = 160;
/** Smaller faces are too blurred to tell apart, and would be grouped with each other. */
const MIN_FACE_PX = 40;
/** The recogniser was trained on upright faces with the eyes and the mouth at these points. */
const CHIP_SIDE_PX = 150;
const CHIP_FEATURES = [
  { x: 47.5, y: 46.5 },
  { x: 100.5, y: 46.5 },
  { x: 74, y: 103 },
];
/** Each face is studied in a square that is this many times as high as the face. */
const SURROUNDINGS = { scale: 1.8, sidePx: 256 };
const CROP = { scale: 1.35, sidePx: 192, webp: { quality: 70 } };

const { ssdMobilenetv1, tinyFaceDetector, faceLandmark68Net, faceRecognitionNet } = faceApi.nets;
for (const net of [ssdMobilenetv1, tinyFaceDetector, faceLandmark68Net, faceRecognitionNet]) {
  await net.loadFromDisk(weightsIn('@vladmandic/face-api', 'model'));
}

const tensorOf = ({ data, width, height }: Pixels) =>
  tf.tensor3d(Float32Array.from(data), [height, width, 3]);

/** The library declares a tensor type of its own, though it uses TensorFlow's. */
function feed<T>(tensor: tf.Tensor, net: (input: faceApi.TNetInput) => Promise<T>): Promise<T> {
  // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-assertion -- Needed with DOM types.
  return net(tensor as unknown as faceApi.TNetInput).finally(() => tensor.dispose());
}

const middleOf = (box: Box) => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

function holds(box: Box, { x, y }: Point): boolean {
  return x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;
}

/** Shows a detector the picture in a square of its size, and gives its boxes in the picture's. */
async function detect(
  picture: Pixels,
  sidePx: number,
  locate: (input: faceApi.TNetInput) => Promise<faceApi.FaceDetection[]>,
): Promise<Box[]> {
  const size = sizeFor({ longEdgePx: sidePx }, picture);
  const margins = { right: sidePx - size.width, bottom: sidePx - size.height };
  const square = await toPixels(fromPixels(picture).resize(size).extend(margins));
  const found = await feed(tensorOf(square), locate);
  return found.map(({ box }) => box.rescale(picture.width / size.width));
}

/** The main detector misses some faces that fill the picture, which the small one is good at. */
async function locateFaces(picture: Pixels): Promise<Box[]> {
  const boxes = await detect(picture, DETECTOR_SIDE_PX, (input) =>
    ssdMobilenetv1.locateFaces(input),
  );
  const closeUps = await detect(picture, CLOSE_UP_SIDE_PX, (input) =>
    tinyFaceDetector.locateFaces(input, { inputSize: CLOSE_UP_SIDE_PX, scoreThreshold: 0.7 }),
  );
  const missed = closeUps.filter((face) => !boxes.some((box) => holds(face, middleOf(box))));
  return [...boxes, ...missed]
    .filter(({ width, height }) => Math.min(width, height) >= MIN_FACE_PX)
    .slice(0, MAX_FACES_IN_PICTURE);
}

/** A region of that size around the point, moved and cut so as to lie inside the picture. */
function regionAround({ x, y }: Point, wanted: Size, picture: Size): Region {
  const width = clamp(Math.round(wanted.width), 1, picture.width);
  const height = clamp(Math.round(wanted.height), 1, picture.height);
  const left = clamp(Math.round(x - width / 2), 0, picture.width - width);
  const top = clamp(Math.round(y - height / 2), 0, picture.height - height);
  return { left, top, width, height };
}

function cutSquare(picture: Pixels, face: Box, { scale, sidePx }: typeof SURROUNDINGS) {
  const side = Math.min(scale * Math.max(face.width, face.height), picture.width, picture.height);
  const region = regionAround(middleOf(face), { width: side, height: side }, picture);
  return { region, image: fromPixels(picture).extract(region).resize(sidePx, sidePx) };
}

/** Where the eyes and the mouth are in the picture. */
async function featuresOf(picture: Pixels, face: Box): Promise<Point[]> {
  const region = regionAround(middleOf(face), face, picture);
  const pixels = await toPixels(fromPixels(picture).extract(region));
  const found = await feed(tensorOf(pixels), (input) => faceLandmark68Net.detectLandmarks(input));
  const marks = (found as faceApi.FaceLandmarks68).shiftBy<faceApi.FaceLandmarks68>(
    region.left,
    region.top,
  );
  return [marks.getLeftEye(), marks.getRightEye(), marks.getMouth()].map(centreOf);
}

async function vectorOf(picture: Pixels, face: Box): Promise<Float32Array> {
  const { region, image } = cutSquare(picture, face, SURROUNDINGS);
  const scale = SURROUNDINGS.sidePx / region.width;
  const features = (await featuresOf(picture, face)).map(({ x, y }) => ({
    x: (x - region.left) * scale,
    y: (y - region.top) * scale,
  }));
  const pixels = await toPixels(image);
  const chip = tf.tidy(() =>
    tf.image.transform(
      tensorOf(pixels).expandDims<tf.Tensor4D>(),
      [[...bestFit(CHIP_FEATURES, features), 0, 0]],
      'bilinear',
      'constant',
      0,
      [CHIP_SIDE_PX, CHIP_SIDE_PX],
    ),
  );
  const vector = await feed(chip, (input) => faceRecognitionNet.computeFaceDescriptor(input));
  return vector as Float32Array;
}

export async function findFaces(preview: Uint8Array): Promise<FoundFace[]> {
  const size = sizeFor(
    { longEdgePx: Infinity, pixels: MAX_PIXELS },
    await sharp(preview).metadata(),
  );
  const picture = await toPixels(sharp(preview).resize(size));
  const faces = [];
  for (const face of await locateFaces(picture)) {
    faces.push({
      vector: await vectorOf(picture, face),
      sizePx: Math.round(face.width),
      crop: await cutSquare(picture, face, CROP).image.webp(CROP.webp).toBuffer(),
    });
  }
  return faces;
}
