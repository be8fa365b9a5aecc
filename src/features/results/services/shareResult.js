import { Asset } from 'expo-asset';
import { useCopy } from '@/shared/copy';
import { loadSkia } from '@/shared/drawing/loadSkia';
import { FONT_FILES } from '@/shared/theme';
import { resultPng } from '../utils/resultImage';
import { sendImage } from './sendImage';

/** Draws `{ session, highlight }` and opens the share sheet with it. */
export async function shareResult(result) {
  const [Skia, asset] = await Promise.all([
    loadSkia(),
    Asset.fromModule(FONT_FILES.InterExtraBold).downloadAsync(),
  ]);
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(asset.localUri));
  const font = Skia.Font(typeface, 1);
  const png = resultPng(Skia, font, useCopy.getState(), result);
  font.dispose();
  typeface.dispose();
  await sendImage(png);
}
