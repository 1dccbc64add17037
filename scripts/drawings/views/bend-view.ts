import type { Point } from '../graphics/geometry';
import type { Shape } from '../graphics/shapes';
import { drawHandlerFront, type HandlerFrontPose } from '../handler/front';
import { drawHorseSide, type HorseSidePose } from '../horse/side';
import { drawCarrot, drawRope, drawRopeFolds } from '../props/equipment';
import type { SceneBase } from './scene-base';

/** A side view in which the horse bends its neck round the handler. */
export interface BendScene extends SceneBase {
  view: 'bend';
  horse: HorseSidePose & { neckApex: Point };
  handler: HandlerFrontPose;
}

export function drawBendView(scene: BendScene): Shape[] {
  const { backLayer, frontLayer, headLayer, landmarks } = drawHorseSide(scene.horse);
  const { figure, treatArm, ropeHand } = drawHandlerFront(scene.handler);
  return [
    ...backLayer,
    ...frontLayer,
    ...figure,
    drawRope(landmarks.halterRing, ropeHand, 18),
    drawRopeFolds(ropeHand),
    ...drawCarrot(scene.handler.treatHand, landmarks.lips),
    ...treatArm,
    ...headLayer,
  ];
}
