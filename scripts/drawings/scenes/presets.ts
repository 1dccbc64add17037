import type { HandlerPose } from '../handler/side';
import type { HorseSidePose, Landmark } from '../horse/side';
import { drawGround } from '../props/ground';
import type { Person } from '../views/person';
import type { SceneBase } from '../views/scene-base';

/** Mirrored, so that the horse faces left and shows the side from which it is led. */
export function createSideStage(
  centerX: number,
  width = 312,
): Pick<SceneBase, 'camera' | 'background'> {
  return {
    camera: { center: [centerX, width * 0.375 - 28], width, mirrored: true },
    background: [drawGround([centerX, -6], [width * 0.48, 18])],
  };
}

/** The far legs are offset so that all four are visible. */
export const SQUARE_LEGS = {
  nearFore: { toe: [64, 0] },
  farFore: { toe: [76, 0] },
  nearHind: { toe: [-64, 0] },
  farHind: { toe: [-49, 0] },
} satisfies Partial<HorseSidePose>;

/** Three hooves down: the near hind has just landed and the near fore is the next to land. */
export const WALKING_LEGS = {
  shift: [0, -2],
  pitch: 0.8,
  tailLift: 16,
  nearFore: { toe: [22, 5], tilt: 68 },
  farFore: { toe: [76, 0] },
  nearHind: { toe: [-18, 0] },
  farHind: { toe: [-88, 0] },
} satisfies Partial<HorseSidePose>;

/** The near fore and the far hind step back together. */
export const BACKING_LEGS = {
  shift: [-4, -3],
  pitch: 1,
  tailLift: 12,
  nearFore: { toe: [42, 9], tilt: 48 },
  farFore: { toe: [76, 0] },
  nearHind: { toe: [-34, 0] },
  farHind: { toe: [-70, 9], tilt: 32 },
} satisfies Partial<HorseSidePose>;

export const STANDING = {
  hipHeight: 89.6,
  nearFoot: { toe: [15, 0] },
  farFoot: { toe: [24, 0] },
} satisfies Partial<HandlerPose>;

export const BRACED = {
  hipHeight: 87,
  lean: 8,
  nearFoot: { toe: [32, 0] },
  farFoot: { toe: [-2, 0] },
} satisfies Partial<HandlerPose>;

export const WALKING = {
  hipHeight: 87.5,
  lean: 4,
  nearFoot: { toe: [41, 5], tilt: -14 },
  farFoot: { toe: [-14, 0], tilt: 32 },
} satisfies Partial<HandlerPose>;

export const ROPE_IN_BOTH_HANDS = { lead: 'farHand', spare: 'nearHand' } as const;
export const ROPE_IN_NEAR_HAND = { lead: 'nearHand', spare: 'nearHand' } as const;
export const ROPE_IN_FAR_HAND = { lead: 'farHand', spare: 'farHand' } as const;

export const LEADING_HANDLER: Person<Landmark> = {
  ...WALKING,
  position: [86, -15],
  nearHand: [100, 76],
  farHand: [128, 102],
  rope: ROPE_IN_BOTH_HANDS,
};

/** Faces the tail, with fingertips on the chest. */
export const BACKING_HANDLER: Person<Landmark> = {
  ...BRACED,
  position: [104, -18],
  direction: -1,
  lean: 4,
  lookDown: 8,
  nearFoot: { toe: [24, 0] },
  farHand: { landmark: 'chest', offset: [0, -4] },
  openHand: 'farHand',
  nearHand: [108, 61],
  rope: ROPE_IN_NEAR_HAND,
};
