export { face, FONT_FILES } from './fonts';
export { layout, typography, panel } from './presets';
export { accent, color, corner, space, target, wash } from './tokens';
