import type { ExerciseDefinition } from './types';

export const FULL_VERSION_EXERCISES: readonly ExerciseDefinition[] = [
{
"id": "chin-to-chest", "version": 1, "goals": ["topline", "suppleness"], "phase": "standing-mobilisation", "defaultReps": 4, "holdSeconds": 5, "releaseSeconds": 5, "sided": false, "kickingRange": false, "minutes": 1, "setting": ["aisle", "arena"], "extraEquipment": ["treats"], "stepCount": 4, "stopSigns": ["bites", "twistsHead", "rushesBackward"]},
{
"id": "chin-to-fetlocks", "version": 1, "goals": ["topline", "suppleness"], "phase": "standing-mobilisation", "defaultReps": 3, "holdSeconds": 4, "releaseSeconds": 5, "sided": false, "kickingRange": false, "minutes": 1, "setting": ["aisle", "arena"], "extraEquipment": ["treats"], "stepCount": 5, "stopSigns": ["bites", "twistsHead", "wobbles"]},
{
"id": "chin-to-hock", "version": 1, "goals": ["suppleness", "topline", "balance"], "phase": "standing-mobilisation", "defaultReps": 6, "holdSeconds": 3, "releaseSeconds": 5, "sided": true, "kickingRange": false, "minutes": 2, "setting": ["aisle", "arena"], "extraEquipment": ["treats"], "stepCount": 5, "stopSigns": ["bites", "wobbles", "threatensToKick"]},
{
"id": "pelvic-tuck", "version": 1, "goals": ["topline", "hindquarters"], "phase": "standing-mobilisation", "defaultReps": 3, "holdSeconds": 3, "releaseSeconds": 5, "sided": false, "kickingRange": true, "minutes": 1, "setting": ["aisle", "arena"], "extraEquipment": ["second-person"], "stepCount": 5, "stopSigns": ["threatensToKick", "flinches", "clampsTail"]},
{
"id": "tail-pull", "version": 1, "goals": ["hindquarters", "balance"], "phase": "standing-mobilisation", "defaultReps": 6, "holdSeconds": 5, "releaseSeconds": 5, "sided": true, "kickingRange": true, "minutes": 2, "setting": ["aisle", "arena"], "extraEquipment": ["second-person"], "stepCount": 5, "stopSigns": ["threatensToKick", "wobbles", "clampsTail"]},
{
"id": "hind-leg-stretch", "version": 1, "goals": ["suppleness", "hindquarters"], "phase": "passive-stretch", "defaultReps": 2, "holdSeconds": 15, "releaseSeconds": 10, "sided": true, "kickingRange": true, "minutes": 2, "setting": ["aisle", "arena"], "extraEquipment": ["second-person"], "stepCount": 5, "stopSigns": ["pullsLegAway", "wobbles", "legJerks"]},
{
"id": "three-leg-stand", "version": 1, "goals": ["balance"], "phase": "standing-mobilisation", "defaultReps": 4, "holdSeconds": 10, "releaseSeconds": 5, "sided": true, "kickingRange": false, "minutes": 2, "setting": ["aisle", "arena"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["pullsLegAway", "wobbles"]},
{
"id": "figure-eight", "version": 1, "goals": ["suppleness", "balance"], "phase": "moving-work", "defaultReps": 4, "holdSeconds": 0, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 3, "setting": ["arena"], "extraEquipment": ["cones"], "stepCount": 4, "stopSigns": ["limps", "slips", "knocksLegs"], "layoutKey": "layouts.figure-eight"},
{
"id": "turn-on-forehand", "version": 1, "goals": ["hindquarters", "suppleness"], "phase": "moving-work", "defaultReps": 4, "holdSeconds": 0, "releaseSeconds": 0, "sided": true, "kickingRange": false, "minutes": 3, "setting": ["arena"], "extraEquipment": ["schooling-whip"], "stepCount": 5, "stopSigns": ["knocksLegs", "pushesHandler", "rushesBackward"]},
{
"id": "sideways-in-hand", "version": 1, "goals": ["suppleness", "balance"], "phase": "moving-work", "defaultReps": 4, "holdSeconds": 0, "releaseSeconds": 0, "sided": true, "kickingRange": false, "minutes": 3, "setting": ["arena"], "extraEquipment": ["schooling-whip"], "stepCount": 5, "stopSigns": ["limps", "knocksLegs", "pushesHandler"]},
{
"id": "shoulder-in", "version": 1, "goals": ["hindquarters", "suppleness", "balance"], "phase": "moving-work", "defaultReps": 4, "holdSeconds": 0, "releaseSeconds": 0, "sided": true, "kickingRange": false, "minutes": 4, "setting": ["arena"], "extraEquipment": ["schooling-whip"], "stepCount": 5, "stopSigns": ["limps", "knocksLegs", "pushesHandler"]},
{
"id": "back-over-pole", "version": 1, "goals": ["hindquarters", "balance"], "phase": "moving-work", "defaultReps": 3, "holdSeconds": 0, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 3, "setting": ["arena"], "extraEquipment": ["poles"], "stepCount": 5, "stopSigns": ["rushesBackward", "treadsOnPole", "poleRolls"], "layoutKey": "layouts.back-over-pole"},
{
"id": "pole-l", "version": 1, "goals": ["balance", "hindquarters"], "phase": "moving-work", "defaultReps": 2, "holdSeconds": 0, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 4, "setting": ["arena"], "extraEquipment": ["poles", "schooling-whip"], "stepCount": 5, "stopSigns": ["rushesBackward", "treadsOnPole", "poleRolls"], "layoutKey": "layouts.pole-l"},
{
"id": "raised-poles", "version": 1, "goals": ["topline", "hindquarters", "balance"], "phase": "moving-work", "defaultReps": 4, "holdSeconds": 0, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 3, "setting": ["arena"], "extraEquipment": ["poles", "pole-blocks"], "stepCount": 4, "stopSigns": ["limps", "hitsPoles", "poleRolls"], "layoutKey": "layouts.raised-poles"},
{
"id": "hill-walk", "version": 1, "goals": ["hindquarters", "topline"], "phase": "moving-work", "defaultReps": 3, "holdSeconds": 0, "releaseSeconds": 0, "sided": false, "kickingRange": false, "minutes": 5, "setting": ["road"], "extraEquipment": [], "stepCount": 4, "stopSigns": ["limps", "slips", "coughs"]},
{
"id": "trot-in-hand", "version": 1, "goals": ["hindquarters", "balance"], "phase": "moving-work", "defaultReps": 4, "holdSeconds": 15, "releaseSeconds": 45, "sided": false, "kickingRange": false, "minutes": 4, "setting": ["arena", "road"], "extraEquipment": [], "stepCount": 5, "stopSigns": ["limps", "slips", "tooExcited", "coughs"]}];
