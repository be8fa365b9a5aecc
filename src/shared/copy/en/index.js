import { challenge } from './challenge';
import { common } from './common';
import { cues } from './cues';
import { editor } from './editor';
import { guide } from './guide';
import { movements } from './movements';
import { playing } from './playing';
import { problems } from './problems';
import { progress } from './progress';
import { settings } from './settings';
import { timer } from './timer';
import { training } from './training';

export const en = {
  challenge,
  ...common,
  cues,
  editor,
  ...guide,
  movements,
  ...playing,
  problems,
  ...progress,
  ...settings,
  timer,
  ...training,
};
