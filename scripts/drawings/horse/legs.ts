import {
  addPoints,
  createSpline,
  getDistance,
  getHeading,
  movePoint,
  rotatePoint,
  solveMiddleJoint,
  subtractPoints,
  type Curve,
  type Point,
  type Transform,
} from '../graphics/geometry';
import { palette } from '../graphics/palette';
import { drawOpenShape, drawSolid, type Shape } from '../graphics/shapes';
import { bindSkin, getBoneLengths, skinEdge, type Skin } from '../graphics/skin';
import { FORELEG, HIND_LEG, type LegShape } from './leg-shapes';

export interface HoofTarget {
  /** A toe at height 0 is planted. Standing square, the toes are at x = 68 and x = -60. */
  toe: Point;
  /** Heel above toe is positive. */
  tilt?: number;
  /** Marks a hoof as planted on ground that is not at height 0. */
  planted?: boolean;
}
/** One angle a bone, top down, from the square stance. Positive swings the lower end forward. */
export interface BoneAngles {
  angles: readonly number[];
}
export type LegPose = HoofTarget | BoneAngles;

const SCAPULA_RATIO = 0.25;
const HUMERUS_RATIO = 0.55;
const STIFLE_RATIO = 0.45;
const HOCK_RANGE = [-22, 110];
const MAX_SHOULDER_SLIDE = 7;

const isPlanted = ({ toe, planted }: HoofTarget): boolean => planted ?? toe[1] === 0;

function swingBones(rest: readonly Point[], root: Point, angles: readonly number[]): Point[] {
  const joints = [root];
  for (let bone = 0; bone < rest.length - 1; bone++) {
    joints.push(
      addPoints(
        joints[bone],
        rotatePoint(subtractPoints(rest[bone + 1], rest[bone]), angles[bone] ?? 0),
      ),
    );
  }
  return joints;
}

/** Fetlock, coronet and toe. The pastern grows upright as the body passes over a planted hoof. */
function solveFoot({ joints }: LegShape, target: HoofTarget, transformBody: Transform): Point[] {
  const { toe, tilt = 0 } = target;
  const upwards = joints.slice(-3).reverse();
  const trailing = isPlanted(target) ? Math.max(0, transformBody(upwards[0])[0] - toe[0]) : 0;
  return swingBones(upwards, toe, [-tilt, -tilt - trailing * 0.3]).reverse();
}

function solveForeleg(target: HoofTarget, transformBody: Transform): Point[] {
  const [, , forearm, cannon] = getBoneLengths(FORELEG.joints);
  const foot = solveFoot(FORELEG, target, transformBody);
  const [fetlock] = foot;
  const planted = isPlanted(target);
  let upper: Point[] = [];
  let swing = 0;
  // The shoulder follows the forearm, which in turn hangs from the shoulder; a few passes settle it.
  for (let pass = 0; pass < 12; pass++) {
    upper = swingBones(FORELEG.joints.slice(0, 3), transformBody(FORELEG.joints[0]), [
      swing * SCAPULA_RATIO,
      swing * HUMERUS_RATIO,
    ]);
    const aim = planted ? fetlock : solveMiddleJoint(upper[2], fetlock, forearm, cannon, 1);
    swing = (swing + getHeading(upper[2], aim) + 90) / 2;
  }
  // A loaded knee stays straight: with no collarbone, the shoulder slides over the ribs instead.
  const slide = getDistance(upper[2], fetlock) - forearm - cannon;
  if (planted || slide > 0) {
    if (Math.abs(slide) > MAX_SHOULDER_SLIDE)
      console.warn(`  a shoulder slides ${slide.toFixed(0)} cm: move the hoof or the body`);
    const direction = getHeading(upper[2], fetlock);
    upper = upper.map((joint) => movePoint(joint, direction, slide));
  }
  return [...upper, solveMiddleJoint(upper[2], fetlock, forearm, cannon, 1), ...foot];
}

/** Stifle and hock flex together, which leaves one unknown: how far the whole leg folds. */
function solveHindLeg(target: HoofTarget, transformBody: Transform): Point[] {
  const rest = HIND_LEG.joints.slice(0, 4);
  const hip = transformBody(rest[0]);
  const foot = solveFoot(HIND_LEG, target, transformBody);
  const [fetlock] = foot;
  const foldLeg = (hock: number, swing = 0): Point[] =>
    swingBones(rest, hip, [swing + hock * STIFLE_RATIO, swing, swing + hock]);
  let [minAngle, maxAngle] = HOCK_RANGE;
  while (maxAngle - minAngle > 0.05) {
    const middle = (minAngle + maxAngle) / 2;
    if (getDistance(hip, foldLeg(middle)[3]) > getDistance(hip, fetlock)) minAngle = middle;
    else maxAngle = middle;
  }
  const swing = getHeading(hip, fetlock) - getHeading(hip, foldLeg(minAngle)[3]);
  return [...foldLeg(minAngle, swing).slice(0, 3), ...foot];
}

export function poseLeg(leg: LegShape, pose: LegPose, transformBody: Transform): Skin {
  const [name, solveLeg] =
    leg === FORELEG ? ['a foreleg', solveForeleg] : ['a hind leg', solveHindLeg];
  const joints =
    'angles' in pose
      ? swingBones(leg.joints, transformBody(leg.joints[0]), pose.angles)
      : solveLeg(pose, transformBody);
  return bindSkin(name, leg.joints, joints, transformBody, leg.stretchAnchors);
}

const CROUP_POINTS = 2;

export function drawLeg(leg: LegShape, skinPoint: Skin, side: 'near' | 'far'): Shape[] {
  const near = side === 'near';
  const hind = leg === HIND_LEG;
  const back = skinEdge(skinPoint, leg.back.slice(hind && !near ? CROUP_POINTS : 0));
  const outline = createSpline([...back, ...skinEdge(skinPoint, leg.front).reverse()]);
  const sock = outline.slice(back.length - 1 - leg.sock, back.length + leg.sock);
  return paintLeg(outline, sock, leg.hoof.map(skinPoint), side);
}

export function paintLeg(
  outline: Curve,
  sock: Curve,
  hoof: readonly Point[],
  depth: 'near' | 'far',
): Shape[] {
  const isNear = depth === 'near';
  return [
    drawOpenShape(isNear ? palette.coat : palette.coatFar, outline),
    drawOpenShape(isNear ? palette.marking : palette.markingFar, sock),
    drawSolid(isNear ? palette.hoof : palette.hoofFar, hoof),
  ];
}
