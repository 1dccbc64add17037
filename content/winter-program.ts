import type { Program, ProgramSession } from './types';

export const WINTER_PROGRAM: Program = {
id:'winter',titleKey:'winterProgram.title',weeks:4,sessions:[
{
"id": "winter-w1-s1", "titleKey": "winterProgram.sessions.winter-w1-s1", "week": 1, "order": 1, "freeWeek": true, "setting": "aisle", "exerciseIds": ["walk-warm-up", "head-lowering", "weight-shift-back", "chin-to-knees", "walk-halt", "foreleg-stretch"]},
{
"id": "winter-w1-s2", "titleKey": "winterProgram.sessions.winter-w1-s2", "week": 1, "order": 2, "freeWeek": true, "setting": "arena", "exerciseIds": ["walk-warm-up", "chin-to-girth", "belly-lift", "step-under", "walk-poles"]},
{
"id": "winter-w1-s3", "titleKey": "winterProgram.sessions.winter-w1-s3", "week": 1, "order": 3, "freeWeek": true, "setting": "road", "exerciseIds": ["walk-warm-up", "head-lowering", "withers-rock", "walk-halt", "rein-back"]},
{
"id": "winter-w2-s1", "titleKey": "winterProgram.sessions.winter-w2-s1", "week": 2, "order": 1, "freeWeek": false, "setting": "aisle", "exerciseIds": ["walk-warm-up", "weight-shift-back", "chin-to-chest", "chin-to-knees", "chin-to-girth", "walk-halt", "foreleg-stretch"]},
{
"id": "winter-w2-s2", "titleKey": "winterProgram.sessions.winter-w2-s2", "week": 2, "order": 2, "freeWeek": false, "setting": "arena", "exerciseIds": ["walk-warm-up", "figure-eight", "step-under", "turn-on-forehand", "walk-poles"]},
{
"id": "winter-w2-s3", "titleKey": "winterProgram.sessions.winter-w2-s3", "week": 2, "order": 3, "freeWeek": false, "setting": "road", "exerciseIds": ["walk-warm-up", "head-lowering", "rein-back", "hill-walk", "walk-halt"]},
{
"id": "winter-w3-s1", "titleKey": "winterProgram.sessions.winter-w3-s1", "week": 3, "order": 1, "freeWeek": false, "setting": "aisle", "exerciseIds": ["walk-warm-up", "withers-rock", "three-leg-stand", "chin-to-fetlocks", "chin-to-girth", "belly-lift", "walk-halt", "foreleg-stretch"]},
{
"id": "winter-w3-s2", "titleKey": "winterProgram.sessions.winter-w3-s2", "week": 3, "order": 2, "freeWeek": false, "setting": "arena", "exerciseIds": ["walk-warm-up", "step-under", "turn-on-forehand", "sideways-in-hand", "back-over-pole", "raised-poles"]},
{
"id": "winter-w3-s3", "titleKey": "winterProgram.sessions.winter-w3-s3", "week": 3, "order": 3, "freeWeek": false, "setting": "road", "exerciseIds": ["walk-warm-up", "head-lowering", "hill-walk", "trot-in-hand", "walk-halt"]},
{
"id": "winter-w4-s1", "titleKey": "winterProgram.sessions.winter-w4-s1", "week": 4, "order": 1, "freeWeek": false, "setting": "aisle", "exerciseIds": ["walk-warm-up", "three-leg-stand", "chin-to-fetlocks", "chin-to-girth", "chin-to-hock", "belly-lift", "rein-back", "walk-halt", "foreleg-stretch"]},
{
"id": "winter-w4-s2", "titleKey": "winterProgram.sessions.winter-w4-s2", "week": 4, "order": 2, "freeWeek": false, "setting": "arena", "exerciseIds": ["walk-warm-up", "step-under", "shoulder-in", "sideways-in-hand", "pole-l", "figure-eight"]},
{
"id": "winter-w4-s3", "titleKey": "winterProgram.sessions.winter-w4-s3", "week": 4, "order": 3, "freeWeek": false, "setting": "road", "exerciseIds": ["walk-warm-up", "weight-shift-back", "rein-back", "hill-walk", "trot-in-hand", "walk-halt"]}]};

export function findProgramSession(id: string | null): ProgramSession | undefined {
 return WINTER_PROGRAM.sessions.find((session) => session.id === id);
}
