import type { Shape } from '../graphics/shapes';
import type { Camera } from '../graphics/svg';

export interface SceneBase {
  camera: Camera;
  /** Drawn first: the ground and the marks on it. */
  background: readonly Shape[];
  /** Drawn last: arrows and diagrams. */
  overlay: readonly Shape[];
}
