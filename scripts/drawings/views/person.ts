import { addPoints, getDistance, type Point } from '../graphics/geometry';
import type { Shape } from '../graphics/shapes';
import { drawHandlerSide, type Hand, type HandlerLayers, type HandlerPose } from '../handler/side';
import { drawCarrot, drawRope, drawRopeFolds, drawWhip } from '../props/equipment';

/** A world point, or an offset from a landmark of the posed horse. */
export type HandTarget<Name extends string> = Point | { landmark: Name; offset?: Point };

export interface Person<Name extends string> extends HandlerPose {
  nearHand: HandTarget<Name>;
  farHand: HandTarget<Name>;
  /** `lead` is the hand nearest to the halter; `spare` holds the folded end. */
  rope?: { lead: Hand; spare: Hand };
  whip?: { hand: Hand; tip: Point };
  carrot?: Hand;
}

type Landmarks<Name extends string> = Record<Name | 'halterRing', Point> & { lips?: Point };

/** Draws a person and the equipment in each hand, with every item under the glove that holds it. */
export function drawPerson<Name extends string>(
  person: Person<Name>,
  landmarks: Landmarks<NoInfer<Name>>,
): HandlerLayers {
  const { rope, whip, carrot } = person;
  const { halterRing, lips } = landmarks;
  const resolveTarget = (target: HandTarget<Name>): Point =>
    'landmark' in target ? addPoints(landmarks[target.landmark], target.offset ?? [0, 0]) : target;
  const hands = {
    nearHand: resolveTarget(person.nearHand),
    farHand: resolveTarget(person.farHand),
  };

  const items: Record<Hand, Shape[]> = { nearHand: [], farHand: [] };
  if (rope) {
    const [lead, spare] = [hands[rope.lead], hands[rope.spare]];
    items[rope.lead].push(drawRope(halterRing, lead, getDistance(halterRing, lead) * 0.32));
    if (rope.lead !== rope.spare)
      items[rope.spare].push(drawRope(addPoints(lead, [0, -3.5]), spare, 12));
    items[rope.spare].push(drawRopeFolds(spare));
  }
  if (whip) items[whip.hand].push(...drawWhip(hands[whip.hand], whip.tip));
  if (carrot && lips) items[carrot].push(...drawCarrot(hands[carrot], lips));

  const { farArm, figure, nearArm } = drawHandlerSide(person, hands);
  return {
    farArm: [...items.farHand, ...farArm],
    figure,
    nearArm: [...items.nearHand, ...nearArm],
  };
}

export const flattenLayers = ({ farArm, figure, nearArm }: HandlerLayers): Shape[] => [
  ...farArm,
  ...figure,
  ...nearArm,
];
