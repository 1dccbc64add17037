import type { ExerciseId } from '@/content/types';
import type { Scene } from '../views/render-scene';
import { hillWalk, reinBack, trotInHand, walkHalt, walkWarmUp } from './leading';
import { chinToChest, chinToFetlocks, chinToKnees, headLowering } from './neck';
import { backOverPole, raisedPoles, walkPoles } from './poles';
import {
  bellyLift,
  forelegStretch,
  hindLegStretch,
  pelvicTuck,
  threeLegStand,
  weightShiftBack,
} from './standing';

export const SCENES: Record<ExerciseId, Scene> = {
  'walk-warm-up': walkWarmUp,
  'head-lowering': headLowering,
  'weight-shift-back': weightShiftBack,
  'withers-rock': weightShiftBack,
  'chin-to-knees': chinToKnees,
  'chin-to-girth': chinToChest,
  'belly-lift': bellyLift,
  'foreleg-stretch': forelegStretch,
  'walk-halt': walkHalt,
  'rein-back': reinBack,
  'step-under': walkWarmUp,
  'walk-poles': walkPoles,
  'chin-to-chest': chinToChest,
  'chin-to-fetlocks': chinToFetlocks,
  'chin-to-hock': chinToKnees,
  'pelvic-tuck': pelvicTuck,
  'tail-pull': pelvicTuck,
  'hind-leg-stretch': hindLegStretch,
  'three-leg-stand': threeLegStand,
  'figure-eight': walkWarmUp,
  'turn-on-forehand': walkWarmUp,
  'sideways-in-hand': walkWarmUp,
  'shoulder-in': walkWarmUp,
  'back-over-pole': backOverPole,
  'pole-l': backOverPole,
  'raised-poles': raisedPoles,
  'hill-walk': hillWalk,
  'trot-in-hand': trotInHand,
};
