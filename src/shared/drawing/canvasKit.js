import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkia';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

export async function startCanvasKit() {
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return JsiSkApi(global.CanvasKit);
}
