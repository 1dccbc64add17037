import type { ExerciseId } from '@/content/types';
import type { Scene } from '../views/render-scene';
import { tailPull, withersRock } from './balance';
import { chinToGirth, chinToHock } from './bending';
import { shoulderIn, sidewaysInHand, stepUnder, turnOnForehand } from './lateral';
import { hillWalk, reinBack, trotInHand, walkHalt, walkWarmUp } from './leading';
import { chinToChest, chinToFetlocks, chinToKnees, headLowering } from './neck';
import { figureEight, poleL } from './patterns';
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
  'withers-rock': withersRock,
  'chin-to-knees': chinToKnees,
  'chin-to-girth': chinToGirth,
  'belly-lift': bellyLift,
  'foreleg-stretch': forelegStretch,
  'walk-halt': walkHalt,
  'rein-back': reinBack,
  'step-under': stepUnder,
  'walk-poles': walkPoles,
  'chin-to-chest': chinToChest,
  'chin-to-fetlocks': chinToFetlocks,
  'chin-to-hock': chinToHock,
  'pelvic-tuck': pelvicTuck,
  'tail-pull': tailPull,
  'hind-leg-stretch': hindLegStretch,
  'three-leg-stand': threeLegStand,
  'figure-eight': figureEight,
  'turn-on-forehand': turnOnForehand,
  'sideways-in-hand': sidewaysInHand,
  'shoulder-in': shoulderIn,
  'back-over-pole': backOverPole,
  'pole-l': poleL,
  'raised-poles': raisedPoles,
  'hill-walk': hillWalk,
  'trot-in-hand': trotInHand,
};
