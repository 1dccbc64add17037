import type { Shape } from '../graphics/shapes';
import { drawHorseSide, type HorseSidePose, type Landmark } from '../horse/side';
import { drawRopeOverNeck } from '../props/equipment';
import { drawPerson, flattenLayers, type Person } from './person';
import type { SceneBase } from './scene-base';

export interface SideScene extends SceneBase {
  view: 'side';
  horse: HorseSidePose;
  handler: Person<Landmark> & {
    /** The far arm passes behind the near foreleg. */
    reachesBehindLeg?: boolean;
  };
  /** The second person. When nobody holds the rope, it lies over the neck. */
  assistant?: Person<Landmark>;
  /** Poles and blocks, drawn between the background and the horse. */
  obstacles?: readonly Shape[];
}

export function drawSideView(scene: SideScene): Shape[] {
  const { backLayer, frontLayer, headLayer, landmarks, neck } = drawHorseSide(scene.horse);
  const handler = drawPerson(scene.handler, landmarks);
  const assistant = scene.assistant ? flattenLayers(drawPerson(scene.assistant, landmarks)) : [];
  const isRopeHeld = Boolean(scene.handler.rope ?? scene.assistant?.rope);
  const looseRope = isRopeHeld ? [] : [drawRopeOverNeck(landmarks.halterRing, neck.mapSurface)];
  const background = [...(scene.obstacles ?? []), ...backLayer, ...headLayer];
  const foreground = [...frontLayer, ...looseRope, ...assistant];

  if (scene.handler.reachesBehindLeg) {
    return [...background, ...handler.farArm, ...foreground, ...handler.figure, ...handler.nearArm];
  }
  return [...background, ...foreground, ...flattenLayers(handler)];
}
