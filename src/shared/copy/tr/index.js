import { common } from './common';
import { guide } from './guide';
import { movements } from './movements';

export const tr = { ...common, guide, movements };
