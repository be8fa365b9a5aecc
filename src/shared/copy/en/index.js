import { common } from './common';
import { cues } from './cues';
import { guide } from './guide';
import { movements } from './movements';
import { playing } from './playing';
import { progress } from './progress';
import { settings } from './settings';
import { training } from './training';

export const en = { ...common, cues, ...guide, movements, ...playing, ...progress, ...settings, ...training };
