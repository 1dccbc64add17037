import {
  createSpline,
  createTransform,
  solveMiddleJoint,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawLines, drawOpenShape, drawSolid, type Shape } from '../graphics/shapes';
import { bindSkin, getBoneLengths, skinEdge } from '../graphics/skin';
import { drawHandlerArm, drawHandlerFace, drawHandlerHeadgear } from './parts';
import {
  ANKLE,
  ARM,
  BOOT,
  HIP,
  JACKET,
  LEG,
  NECK,
  THIGH_BACK,
  THIGH_FRONT,
  TOE,
  VEST_BAND,
} from './side-shapes';

export interface FootTarget {
  /** Relative to the handler's position, with x the way the handler faces. */
  toe: Point;
  /** Heel above toe is positive. */
  tilt?: number;
}

export type Hand = 'nearHand' | 'farHand';

export interface HandlerPose {
  /** The ground point below the hips. A lower y is nearer to the viewer. */
  position: Point;
  /** The sign of x in the direction that the handler faces. */
  direction?: 1 | -1;
  /** 90 is upright; less bends the knees. */
  hipHeight: number;
  lean?: number;
  lookDown?: number;
  nearFoot: FootTarget;
  farFoot: FootTarget;
  /** This hand is drawn flat; the other is a fist. */
  openHand?: Hand;
  outfit?: keyof typeof OUTFITS;
}

export interface HandlerLayers {
  farArm: Shape[];
  figure: Shape[];
  nearArm: Shape[];
}

const OUTFITS = {
  jacket: { torso: palette.jacket, nearHand: palette.jacket, farHand: palette.jacketFar },
  reflectiveVest: { torso: palette.vest, nearHand: palette.jacket, farHand: palette.jacketFar },
  assistant: {
    torso: palette.assistantJacket,
    nearHand: palette.assistantJacket,
    farHand: palette.assistantJacketFar,
  },
};

/** How much a figure behind the horse shrinks for each centimetre of `position` y. */
const PERSPECTIVE_RATE = 0.003;

/** `hands` are in world space, so that they can hold parts of the horse. */
export function drawHandlerSide(pose: HandlerPose, hands: Record<Hand, Point>): HandlerLayers {
  const { position, direction = 1, lean = 0, lookDown = 0, outfit = 'jacket' } = pose;
  const scale = 1 - Math.max(0, position[1]) * PERSPECTIVE_RATE;
  const mapToWorld: Transform = ([x, y, corner]) => [
    position[0] + x * direction * scale,
    position[1] + y * scale,
    corner,
  ];
  const mapToLocal: Transform = ([x, y]) => [
    ((x - position[0]) * direction) / scale,
    (y - position[1]) / scale,
  ];

  const hip: Point = [0, pose.hipHeight];
  // The lean increases with height, so that the back curves instead of hinging at the hip.
  const transformTrunk: Transform = (point) =>
    createTransform(hip, -lean * (0.75 + (point[1] - HIP[1]) / 200), HIP)(point);
  const transformPelvis = createTransform(hip, -lean * 0.75, HIP);
  // The root of the neck turns with the trunk, so that it stays inside the collar.
  const transformHead: Transform = (point) =>
    mapToWorld(createTransform(transformTrunk(NECK), point[1] < -5 ? -lean : -lookDown)(point));

  const drawLimb = (fill: string, back: Point[], front: Point[]): Shape =>
    drawOpenShape(fill, createSpline([...back, ...front.reverse()].map(mapToWorld)));

  const drawBootedLeg = (
    { toe, tilt = 0 }: FootTarget,
    breechesFill: string,
    bootFill: string,
  ): Shape[] => {
    const [thigh, shin] = getBoneLengths(LEG);
    const ankle = createTransform(toe, -tilt, TOE)(ANKLE);
    const joints = [hip, solveMiddleJoint(hip, ankle, thigh, shin, 1), ankle, toe];
    const skinPoint = bindSkin("the handler's leg", LEG, joints, transformPelvis);
    return [
      drawLimb(breechesFill, skinEdge(skinPoint, THIGH_BACK), skinEdge(skinPoint, THIGH_FRONT)),
      drawSolid(bootFill, BOOT.map(skinPoint).map(mapToWorld)),
    ];
  };

  const drawArm = (hand: Hand): Shape[] =>
    drawHandlerArm(
      {
        shoulder: transformTrunk(ARM[0]),
        hand: mapToLocal(hands[hand]),
        sleeveFill: OUTFITS[outfit][hand],
        isHandOpen: pose.openHand === hand,
      },
      mapToWorld,
    );

  const vestBand = drawLines(palette.pole, 3.4, VEST_BAND.map(transformTrunk).map(mapToWorld));
  return {
    farArm: drawArm('farHand'),
    figure: [
      ...drawBootedLeg(pose.farFoot, palette.breechesFar, palette.leatherFar),
      ...drawBootedLeg(pose.nearFoot, palette.breeches, palette.leather),
      drawHandlerFace(transformHead),
      drawSolid(OUTFITS[outfit].torso, JACKET.map(transformTrunk).map(mapToWorld)),
      ...(outfit === 'reflectiveVest' ? [vestBand] : []),
      ...drawHandlerHeadgear(
        transformHead,
        outfit === 'assistant' ? palette.muzzle : palette.handlerHair,
      ),
    ],
    nearArm: drawArm('nearHand'),
  };
}
