import { common } from './common';
import { guide } from './guide';
import { movements } from './movements';

export const de = { ...common, guide, movements };
