import {
  addPoints,
  clampValue,
  createTransform,
  flipY,
  scalePoint,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { applyOpacity, drawFill, drawLines, drawSolid, type Shape } from '../graphics/shapes';
import { drawHead, HALTER_RING, LIPS, THROATLATCH } from './head';
import { FORELEG, HIND_LEG } from './leg-shapes';
import { drawLeg, poseLeg, type LegPose } from './legs';
import { drawMuscles, NECK_MUSCLES, poseMuscles, type Muscle } from './muscles';
import { drawMane, poseNeck, type Neck } from './neck';
import {
  BARREL_SHEEN,
  BELLY_SHADOW,
  BREAST,
  BREAST_DROP,
  CENTER_OF_MASS,
  DOCK,
  JUGULAR_GROOVE,
  NECK_OUTLINE,
  NECK_SHEEN,
  TAIL,
  TAIL_STRANDS,
  THROAT_SHADOW,
  TOPLINE,
  UNDERLINE,
} from './side-shapes';
import { drawTurnedNeck, poseNeckToApex } from './turned-neck';

export interface HorseSidePose {
  shift?: Point;
  /** Forehand up is positive. */
  pitch?: number;
  backLift?: number;
  /** Rotation of the pelvis in degrees; positive lowers the dock. */
  pelvicTuck?: number;
  /** In body space, so the head follows a shift. The withers are at [34, 160]. */
  poll: Point;
  /** Direction from poll to nose: -90 is vertical. */
  face: number;
  /** Bends the neck towards the viewer and back at this point of the crest. */
  neckApex?: Point;
  /** Carried out behind, in degrees. */
  tailLift?: number;
  nearFore: LegPose;
  farFore: LegPose;
  nearHind: LegPose;
  farHind: LegPose;
  muscles: readonly Muscle[];
}

export type Landmark =
  'halterRing' | 'lips' | 'chest' | 'girth' | 'rump' | 'knee' | 'foreHoof' | 'hindFetlock';

export interface HorseSide {
  /** Everything behind the near foreleg, so that a prop can pass between the forelegs. */
  backLayer: Shape[];
  frontLayer: Shape[];
  /** The head, and the part of a turned neck that overlaps the body. */
  headLayer: Shape[];
  landmarks: Record<Landmark, Point>;
  neck: Neck;
}

const LUMBOSACRAL_JOINT: Point = [-30, 150];

function drawTail(transformPelvis: Transform, lift: number): Shape[] {
  const transformTail: Transform = (point) => {
    const weight = clampValue((DOCK[1] + 8 - point[1]) / 25, 0, 1) * (0.4 + point[1] / 220);
    return transformPelvis(createTransform(DOCK, -lift * weight, DOCK)(point));
  };
  return [
    drawSolid(palette.hair, TAIL.map(transformTail)),
    drawLines(palette.hairLight, 0.7, ...TAIL_STRANDS.map((strand) => strand.map(transformTail))),
  ];
}

export function drawHorseSide(pose: HorseSidePose): HorseSide {
  const { shift = [0, 0], pitch = 0, backLift = 0, pelvicTuck = 0, tailLift = 0 } = pose;
  const transformBody = createTransform(addPoints(CENTER_OF_MASS, shift), pitch, CENTER_OF_MASS);
  const tuckPelvis = createTransform(
    addPoints(LUMBOSACRAL_JOINT, [0, pelvicTuck * 0.3]),
    pelvicTuck,
    LUMBOSACRAL_JOINT,
  );
  const transformPelvis: Transform = (point) => transformBody(tuckPelvis(point));
  const transformTrunk: Transform = (point) =>
    point[0] < LUMBOSACRAL_JOINT[0]
      ? transformPelvis(point)
      : transformBody(addPoints(point, [0, backLift * Math.max(0, 1 - (point[0] / 45) ** 2)]));
  const apex = pose.neckApex && transformBody(pose.neckApex);
  const poll = transformBody(pose.poll);
  const transformHead: Transform = (point) =>
    createTransform(poll, pose.face)(apex ? flipY(point) : point);
  const neck = apex
    ? poseNeckToApex(transformTrunk, apex)
    : poseNeck(transformTrunk, { poll, throatlatch: transformHead(THROATLATCH), face: pose.face });
  const skinForeleg = poseLeg(FORELEG, pose.nearFore, transformBody);
  const skinHindLeg = poseLeg(HIND_LEG, pose.nearHind, transformPelvis);

  const silhouette = [
    ...TOPLINE.map(transformTrunk),
    ...NECK_OUTLINE.map(neck.mapSurface),
    addPoints(skinForeleg(BREAST), scalePoint(BREAST_DROP, neck.droop)),
    ...UNDERLINE.map(transformTrunk),
  ];
  const muscles = poseMuscles(transformTrunk, neck, skinForeleg, skinHindLeg);
  // The neck muscles lie under the mane; the others lie over the near legs.
  const drawMuscleLayer = (isNeckLayer: boolean): Shape[] =>
    drawMuscles(
      pose.muscles
        .filter((name) => NECK_MUSCLES.includes(name) === isNeckLayer)
        .map((name) => muscles[name]),
    );
  const getLegDetails = (kind: 'shadows' | 'creases'): Point[][] => [
    ...FORELEG[kind].map((points) => points.map(skinForeleg)),
    ...HIND_LEG[kind].map((points) => points.map(skinHindLeg)),
  ];

  return {
    backLayer: [
      ...drawLeg(HIND_LEG, poseLeg(HIND_LEG, pose.farHind, transformPelvis), 'far'),
      ...drawLeg(FORELEG, poseLeg(FORELEG, pose.farFore, transformBody), 'far'),
      drawSolid(palette.coat, silhouette),
      drawFill(
        palette.outline,
        0.14,
        BELLY_SHADOW.map(transformTrunk),
        THROAT_SHADOW.map(neck.mapSurface),
      ),
      ...drawTail(transformPelvis, tailLift),
      ...drawLeg(HIND_LEG, skinHindLeg, 'near'),
      ...drawMuscleLayer(true),
      ...drawMane(neck),
    ],
    headLayer: [...(apex ? drawTurnedNeck(apex, transformHead) : []), ...drawHead(transformHead)],
    frontLayer: [
      ...drawLeg(FORELEG, skinForeleg, 'near'),
      drawFill(palette.outline, 0.14, ...getLegDetails('shadows')),
      drawFill(
        palette.sheen,
        0.1,
        FORELEG.sheen.map(skinForeleg),
        HIND_LEG.sheen.map(skinHindLeg),
        BARREL_SHEEN.map(transformTrunk),
        NECK_SHEEN.map(neck.mapSurface),
      ),
      applyOpacity(
        0.4,
        drawLines(
          palette.outline,
          0.6,
          ...getLegDetails('creases'),
          JUGULAR_GROOVE.map(neck.mapSurface),
        ),
      ),
      ...drawMuscleLayer(false),
    ],
    landmarks: {
      halterRing: transformHead(HALTER_RING),
      lips: transformHead(LIPS),
      chest: transformBody([78, 112]),
      girth: transformTrunk([24, 85]),
      rump: transformPelvis([-66, 140]),
      knee: skinForeleg([47, 52, 3]),
      foreHoof: skinForeleg([62, 10, 5]),
      hindFetlock: skinHindLeg([-76, 19, 3]),
    },
    neck,
  };
}
