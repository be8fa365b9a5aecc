import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

/** The app's Skia API for scripts, on CanvasKit. */
export const loadNodeSkia = async () => JsiSkApi(await startCanvasKit());
