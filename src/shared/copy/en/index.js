import { common } from './common';
import { guide } from './guide';
import { movements } from './movements';

export const en = { ...common, guide, movements };
