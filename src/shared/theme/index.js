export { face, FONT_FILES } from './fonts';
export { flow, lettering, surface } from './presets';
export { accent, color, corner, space, target, wash } from './tokens';
