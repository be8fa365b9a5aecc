import { Skia } from './phoneSkia';

export const loadSkia = async () => Skia;
