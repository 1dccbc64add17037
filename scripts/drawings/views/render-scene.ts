import type { Shape } from '../graphics/shapes';
import { renderSvg } from '../graphics/svg';
import { drawAxialView, type AxialScene } from './axial-view';
import { drawBendView, type BendScene } from './bend-view';
import { drawDiagram } from './diagram';
import { drawSideView, type SideScene } from './side-view';

export type Scene = SideScene | BendScene | AxialScene;

function drawFigures(scene: Scene): Shape[] {
  switch (scene.view) {
    case 'side':
      return drawSideView(scene);
    case 'bend':
      return drawBendView(scene);
    case 'front':
    case 'rear':
      return drawAxialView(scene);
  }
}

export function renderScene(scene: Scene): string {
  const { camera, background, diagram, overlay } = scene;
  const diagramShapes = diagram ? drawDiagram(diagram, camera) : [];
  return renderSvg([...background, ...diagramShapes, ...drawFigures(scene), ...overlay], camera);
}
