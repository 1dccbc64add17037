import type { Shape } from '../graphics/shapes';
import { drawHorseFront, drawHorseRear, type HorseAxialPose } from '../horse/axial';
import { drawPerson, flattenLayers, type Person } from './person';
import type { SceneBase } from './scene-base';

export interface AxialScene extends SceneBase {
  view: 'front' | 'rear';
  horse: HorseAxialPose;
  handler: Person<never>;
  /** The second person, drawn behind the horse. */
  assistant?: Person<never>;
}

export function drawAxialView(scene: AxialScene): Shape[] {
  const { shapes, halterRing } =
    scene.view === 'front' ? drawHorseFront(scene.horse) : drawHorseRear(scene.horse);
  const drawFigure = (person: Person<never>): Shape[] =>
    flattenLayers(drawPerson(person, { halterRing }));
  return [
    ...(scene.assistant ? drawFigure(scene.assistant) : []),
    ...shapes,
    ...drawFigure(scene.handler),
  ];
}
