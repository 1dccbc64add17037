import {
  createTransform,
  getDistance,
  getHeading,
  interpolatePoint,
  markCorner,
  rotatePoint,
  subtractPoints,
  wrapAngle,
  type Point,
  type Transform,
} from './geometry';

/**
 * A point drawn on the resting figure, and the bone that carries it. Bone 0 is the body and bone 1
 * the first of the limb; 2.5 sits on the joint between bones 2 and 3 and turns half with each.
 * A 'stretch' point follows no bone: it scales with the distance between two anchors.
 */
export type SkinPoint = readonly [x: number, y: number, bone: number | 'stretch', corner?: 'sharp'];
export type Skin = (point: SkinPoint) => Point;

const MAX_BONE_STRETCH = 0.06;
const CREASE_ANGLE = 55;

function stretchPoint(
  [from, to]: readonly [SkinPoint, SkinPoint],
  skinPoint: Skin,
  point: Point,
): Point {
  const [restFrom, restTo]: Point[] = [
    [from[0], from[1]],
    [to[0], to[1]],
  ];
  const [start, end] = [skinPoint(from), skinPoint(to)];
  const [along, across, corner] = rotatePoint(
    subtractPoints(point, restFrom),
    -getHeading(restFrom, restTo),
  );
  const stretch = getDistance(start, end) / getDistance(restFrom, restTo);
  return createTransform(start, getHeading(start, end))([along * stretch, across, corner]);
}

export const getBoneLengths = (joints: readonly Point[]): number[] =>
  joints.slice(1).map((joint, index) => getDistance(joints[index], joint));

export function bindSkin(
  name: string,
  rest: readonly Point[],
  posed: readonly Point[],
  transformBody: Transform,
  stretchAnchors?: readonly [SkinPoint, SkinPoint],
): Skin {
  const restLengths = getBoneLengths(rest);
  const stretch = Math.max(
    ...getBoneLengths(posed).map((length, bone) => length / restLengths[bone] - 1),
  );
  if (stretch > MAX_BONE_STRETCH) {
    console.warn(
      `  ${name} cannot reach its target: a bone stretches ${Math.round(stretch * 100)}%`,
    );
  }
  const rotations = [
    getHeading(transformBody([0, 0]), transformBody([1, 0])),
    ...restLengths.map(
      (_, bone) =>
        getHeading(posed[bone], posed[bone + 1]) - getHeading(rest[bone], rest[bone + 1]),
    ),
  ];
  const skinPoint: Skin = ([x, y, bone, corner]) => {
    const point: Point = [x, y, corner];
    if (bone === 'stretch')
      return stretchAnchors ? stretchPoint(stretchAnchors, skinPoint, point) : transformBody(point);
    if (bone < 1) {
      const [blendX, blendY] = interpolatePoint(
        transformBody(point),
        createTransform(posed[0], rotations[1], rest[0])(point),
        bone,
      );
      return [blendX, blendY, corner];
    }
    const joint = Math.ceil(bone) - 1;
    const bend = wrapAngle(rotations[joint + 1] - rotations[joint]);
    const ratio = bone - joint;
    const moved = createTransform(
      posed[joint],
      rotations[joint] + bend * ratio,
      rest[joint],
    )(point);
    const side = wrapAngle(
      getHeading(rest[joint], point) - getHeading(rest[joint], rest[joint + 1]),
    );
    if (ratio !== 0.5 || side * bend <= 0) return moved;
    // Inside a bend the two edges meet in a mitre; without it the joint pinches.
    const mitre = interpolatePoint(
      posed[joint],
      moved,
      1 / Math.max(0.55, Math.cos((bend * Math.PI) / 360)),
    );
    return Math.abs(bend) > CREASE_ANGLE ? markCorner(mitre) : mitre;
  };
  return skinPoint;
}

/** Skins one edge of a limb. Where it doubles back inside a folded joint, it becomes one crease. */
export function skinEdge(skinPoint: Skin, edge: readonly SkinPoint[]): Point[] {
  const points = edge.map(skinPoint);
  const isReversed = (index: number): boolean => {
    if (index + 1 >= edge.length) return false;
    const [x, y] = edge[index + 1];
    const expected = getHeading(points[index], skinPoint([x, y, edge[index][2]]));
    const turn = Math.abs(wrapAngle(getHeading(points[index], points[index + 1]) - expected));
    return turn > 85 || getDistance(points[index], points[index + 1]) < 2;
  };
  const result: Point[] = [];
  for (let index = 0; index < points.length; index++) {
    const first = index;
    while (isReversed(index)) index++;
    result.push(
      first === index
        ? points[index]
        : markCorner(interpolatePoint(points[first], points[index], 0.5)),
    );
  }
  return result;
}
