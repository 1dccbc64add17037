import { palette } from '../graphics/palette';
import { drawHandlerOverhead } from '../handler/overhead';
import { drawHorseOverhead } from '../horse/overhead';
import { drawArrow, drawDashedLine, drawDoubleArrow, drawLargeArrow } from '../props/annotations';
import { drawGround } from '../props/ground';
import type { AxialScene } from '../views/axial-view';
import { BRACED, ROPE_IN_FAR_HAND, ROPE_IN_NEAR_HAND, STANDING } from './presets';

export const withersRock: AxialScene = {
  view: 'front',
  camera: { center: [-4, 94], width: 312 },
  background: [drawGround([6, 2], [120, 19]), drawDashedLine(1.6, [2, -14], [2, 204])],
  horse: {
    shoulderX: -8,
    hipX: -1,
    poll: [-23, 186],
    headTurn: -0.3,
    leftFore: { x: 17 },
    rightFore: { x: -13 },
    leftHind: { x: 24 },
    rightHind: { x: -5 },
    muscles: ['left', 'right'],
  },
  handler: {
    ...BRACED,
    position: [64, -2],
    direction: -1,
    lean: 10,
    nearHand: [6, 154],
    openHand: 'nearHand',
    farHand: [40, 98],
    rope: ROPE_IN_FAR_HAND,
  },
  overlay: drawDoubleArrow([-100, 120], [-60, 120]),
};

export const tailPull: AxialScene = {
  view: 'rear',
  camera: { center: [12, 90], width: 322 },
  background: [drawGround([-44, 6], [100, 22])],
  horse: {
    shoulderX: -10,
    hipX: 12,
    poll: [-22, 186],
    headTurn: 0.4,
    leftFore: { x: -24 },
    rightFore: { x: -5 },
    leftHind: { x: 4 },
    rightHind: { x: 31 },
    tail: [
      [2, 122],
      [-84, 128],
      [-82, 84],
    ],
    muscles: ['left'],
  },
  handler: {
    position: [-114, 0],
    hipHeight: 86,
    lean: -7,
    lookDown: 6,
    nearFoot: { toe: [40, 0] },
    farFoot: { toe: [0, 0] },
    nearHand: [-69, 106],
    farHand: [-62, 114],
  },
  assistant: {
    ...STANDING,
    position: [-70, 20],
    outfit: 'assistant',
    nearHand: [-44, 132],
    farHand: [-50, 124],
    rope: ROPE_IN_NEAR_HAND,
  },
  diagram: {
    panel: { center: [112, 94], size: [100, 176] },
    focus: [-48, 86],
    scale: 0.54,
    shapes: [
      ...drawHorseOverhead({ heading: 90, tailSwing: 108 }),
      ...drawHandlerOverhead([-78, 4], -6),
      ...drawHandlerOverhead([-56, 112], 10, palette.assistantJacket),
      ...drawLargeArrow([-48, -42], [-104, -42]),
    ],
  },
  overlay: drawArrow([-18, 104], [-46, 96]),
};
