import { drawHandlerOverhead } from '../handler/overhead';
import { drawHorseOverhead } from '../horse/overhead';
import { drawArrow, drawLargeArrow, drawRing } from '../props/annotations';
import { drawGround } from '../props/ground';
import type { BendScene } from '../views/bend-view';
import type { Diagram } from '../views/diagram';
import { SQUARE_LEGS } from './presets';

const BEND_STAGE = {
  camera: { center: [62, 84], width: 346, mirrored: true },
  background: [drawGround([10, -6], [116, 17])],
} satisfies Partial<BendScene>;

const BEND_PANEL: Diagram['panel'] = { center: [185, 82], size: [88, 168] };

export const chinToGirth: BendScene = {
  view: 'bend',
  ...BEND_STAGE,
  horse: { ...SQUARE_LEGS, neckApex: [124, 152], poll: [92, 134], face: -146, muscles: [] },
  handler: { position: [42, -13], lean: 2, treatHand: [16, 74] },
  diagram: {
    panel: BEND_PANEL,
    focus: [-32, 52],
    scale: 0.52,
    shapes: [
      ...drawHorseOverhead({
        heading: 84,
        bodyBend: 18,
        neckBend: 138,
        pollBend: 54,
        neckScale: 1.5,
      }),
      ...drawHandlerOverhead([-38, 102], 180),
      ...drawLargeArrow([8, 172], [-42, 182], [-84, 158]),
    ],
  },
  overlay: drawArrow([130, 90], [114, 70], [92, 66]),
};

export const chinToHock: BendScene = {
  view: 'bend',
  ...BEND_STAGE,
  horse: {
    ...SQUARE_LEGS,
    backLift: 2,
    neckApex: [102, 134],
    poll: [60, 106],
    face: -156,
    muscles: ['ribs'],
  },
  handler: { position: [26, -13], lean: 12, treatHand: [-26, 68] },
  diagram: {
    panel: BEND_PANEL,
    focus: [-36, 44],
    scale: 0.52,
    shapes: [
      ...drawHorseOverhead({
        heading: 68,
        bodyBend: 60,
        neckBend: 136,
        pollBend: 34,
        neckScale: 1.55,
      }),
      ...drawHandlerOverhead([-38, 82], 200),
      drawRing([-40, -14], [9, 9], 4),
      ...drawLargeArrow([12, 150], [-48, 158], [-94, 118]),
    ],
  },
  overlay: [drawRing([-77, 57], [13, 13], 2.6), ...drawArrow([-8, 44], [-30, 42], [-50, 47])],
};
