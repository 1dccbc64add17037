import { renderSvg } from '../graphics/svg';
import { drawSideView, type SideScene } from './side-view';

export type Scene = SideScene;

export function renderScene(scene: Scene): string {
  return renderSvg([...scene.background, ...drawSideView(scene), ...scene.overlay], scene.camera);
}
