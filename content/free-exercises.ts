import type { ExerciseDefinition } from './types';

export const FREE_EXERCISES: readonly ExerciseDefinition[] = [
{
"id": "walk-warm-up", "version": 1, "goals": ["suppleness"], "phase": "warm-up", "defaultReps": 10, "holdSeconds": 60, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 10, "setting": ["aisle", "arena", "road"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["limps", "slips", "tooExcited"]},
{
"id": "head-lowering", "version": 1, "goals": ["topline", "suppleness"], "phase": "standing-mobilisation", "defaultReps": 3, "holdSeconds": 10, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 1, "setting": ["aisle", "arena", "road"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["rushesBackward", "wobbles"]},
{
"id": "weight-shift-back", "version": 1, "goals": ["hindquarters", "balance"], "phase": "standing-mobilisation", "defaultReps": 5, "holdSeconds": 5, "releaseSeconds": 5, "sided": false, "kickingRange": false, "minutes": 2, "setting": ["aisle", "arena", "road"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["rushesBackward", "wobbles", "flinches"]},
{
"id": "withers-rock", "version": 1, "goals": ["balance", "suppleness"], "phase": "standing-mobilisation", "defaultReps": 6, "holdSeconds": 5, "releaseSeconds": 3, "sided": true, "kickingRange": false, "minutes": 2, "setting": ["aisle", "arena", "road"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["flinches", "wobbles"]},
{
"id": "chin-to-knees", "version": 1, "goals": ["topline", "suppleness"], "phase": "standing-mobilisation", "defaultReps": 4, "holdSeconds": 5, "releaseSeconds": 5, "sided": false, "kickingRange": false, "minutes": 1, "setting": ["aisle", "arena"], "extraEquipment": ["treats"], "stepCount": 5, "stopSigns": ["bites", "twistsHead", "wobbles"]},
{
"id": "chin-to-girth", "version": 1, "goals": ["suppleness", "topline"], "phase": "standing-mobilisation", "defaultReps": 6, "holdSeconds": 5, "releaseSeconds": 5, "sided": true, "kickingRange": false, "minutes": 2, "setting": ["aisle", "arena"], "extraEquipment": ["treats"], "stepCount": 5, "stopSigns": ["bites", "twistsHead", "wobbles"]},
{
"id": "belly-lift", "version": 1, "goals": ["topline"], "phase": "standing-mobilisation", "defaultReps": 4, "holdSeconds": 5, "releaseSeconds": 5, "sided": false, "kickingRange": false, "minutes": 1, "setting": ["aisle", "arena"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["threatensToKick", "flinches", "dipsBack"]},
{
"id": "foreleg-stretch", "version": 1, "goals": ["suppleness"], "phase": "passive-stretch", "defaultReps": 2, "holdSeconds": 15, "releaseSeconds": 10, "sided": true, "kickingRange": false, "minutes": 2, "setting": ["aisle", "arena"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["pullsLegAway", "wobbles", "flinches"]},
{
"id": "walk-halt", "version": 1, "goals": ["hindquarters", "balance"], "phase": "moving-work", "defaultReps": 8, "holdSeconds": 0, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 4, "setting": ["aisle", "arena", "road"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["limps", "slips", "tooExcited"]},
{
"id": "rein-back", "version": 1, "goals": ["hindquarters", "balance"], "phase": "moving-work", "defaultReps": 4, "holdSeconds": 0, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 2, "setting": ["aisle", "arena", "road"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["rushesBackward", "slips", "dragsHindLeg"]},
{
"id": "step-under", "version": 1, "goals": ["hindquarters", "suppleness"], "phase": "moving-work", "defaultReps": 6, "holdSeconds": 0, "releaseSeconds": 0, "sided": true, "kickingRange": false, "minutes": 3, "setting": ["arena"], "extraEquipment": ["schooling-whip"], "stepCount": 5, "stopSigns": ["limps", "knocksLegs", "pushesHandler"]},
{
"id": "walk-poles", "version": 1, "goals": ["topline", "hindquarters", "balance"], "phase": "moving-work", "defaultReps": 6, "holdSeconds": 0, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 4, "setting": ["arena"], "extraEquipment": ["poles"], "stepCount": 4, "stopSigns": ["limps", "hitsPoles", "poleRolls"], "layoutKey": "layouts.walk-poles"}];
