import type { Shape } from '../graphics/shapes';
import type { Camera } from '../graphics/svg';
import type { Diagram } from './diagram';

export interface SceneBase {
  camera: Camera;
  /** Drawn first: the ground and the marks on it. */
  background: readonly Shape[];
  diagram?: Diagram;
  /** Drawn last: arrows and other annotations. */
  overlay: readonly Shape[];
}
