import type { PathCommand, PathVerb, SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { createFilledArray } from '@/math/filledArrays';
import type { ArrowsMark, Coordinates } from '@/visualizers/model/marks';
import type { Projection } from '@/visualizers/model/view';

import { configureFill, configureStroke, DEFAULT_STROKE_WIDTH, type RenderKit } from './renderKit';

const MOVE: PathVerb.Move = 0;
const LINE: PathVerb.Line = 1;
const CLOSE: PathVerb.Close = 5;

const HEAD_ASPECT = 0.42;
const MAX_HEAD_SHARE = 0.5;

/** Builds the whole path in one native call. */
function drawCommands(
  canvas: SkCanvas,
  kit: RenderKit,
  commands: PathCommand[],
  paint: SkPaint,
): void {
  'worklet';
  const path = commands.length > 0 ? kit.skia.Path.MakeFromCmds(commands) : null;
  if (path) {
    canvas.drawPath(path, paint);
    path.dispose();
  }
}

export function listPathCommands(
  pieces: Coordinates[],
  isClosed: boolean,
  projection: Projection,
): PathCommand[] {
  'worklet';
  const { xFactor, xOffset, yFactor, yOffset } = projection;
  const pointCount = pieces.reduce((count, piece) => count + piece.length / 2, 0);
  const commands = createFilledArray<PathCommand>(pointCount, [[CLOSE]]);
  let commandCount = 0;
  for (let pieceIndex = 0; pieceIndex < pieces.length; pieceIndex += 1) {
    const piece = pieces[pieceIndex];
    const coordinateCount = piece.length;
    for (let index = 0; index < coordinateCount; index += 2) {
      const x = xOffset + xFactor * piece[index];
      const y = yOffset + yFactor * piece[index + 1];
      commands[commandCount] = [index === 0 ? MOVE : LINE, x, y];
      commandCount += 1;
    }
    if (isClosed && coordinateCount > 0) {
      commands[commandCount] = [CLOSE];
      commandCount += 1;
    }
  }
  return commands;
}

export function drawPieces(
  canvas: SkCanvas,
  kit: RenderKit,
  pieces: Coordinates[],
  isClosed: boolean,
  projection: Projection,
  paint: SkPaint,
): void {
  'worklet';
  drawCommands(canvas, kit, listPathCommands(pieces, isClosed, projection), paint);
}

export function drawArrows(
  canvas: SkCanvas,
  kit: RenderKit,
  mark: ArrowsMark,
  projection: Projection,
): void {
  'worklet';
  const { xFactor, xOffset, yFactor, yOffset } = projection;
  const { coordinates } = mark;
  const fullHeadLength = 3 + 3 * (mark.width ?? DEFAULT_STROKE_WIDTH) * kit.strokeScale;
  const shafts: PathCommand[] = [];
  const heads: PathCommand[] = [];
  for (let index = 0; index < coordinates.length; index += 4) {
    const tailX = xOffset + xFactor * coordinates[index];
    const tailY = yOffset + yFactor * coordinates[index + 1];
    const tipX = xOffset + xFactor * coordinates[index + 2];
    const tipY = yOffset + yFactor * coordinates[index + 3];
    const headShare = Math.min(
      MAX_HEAD_SHARE,
      fullHeadLength / Math.hypot(tipX - tailX, tipY - tailY),
    );
    const headX = (tipX - tailX) * headShare;
    const headY = (tipY - tailY) * headShare;
    const baseX = tipX - headX;
    const baseY = tipY - headY;
    shafts.push([MOVE, tailX, tailY], [LINE, baseX, baseY]);
    heads.push(
      [MOVE, tipX, tipY],
      [LINE, baseX - headY * HEAD_ASPECT, baseY + headX * HEAD_ASPECT],
      [LINE, baseX + headY * HEAD_ASPECT, baseY - headX * HEAD_ASPECT],
    );
  }
  drawCommands(canvas, kit, shafts, configureStroke(kit, mark));
  drawCommands(canvas, kit, heads, configureFill(kit, mark.color, mark.opacity));
}
