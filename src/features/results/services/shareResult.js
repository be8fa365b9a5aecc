import { Asset } from 'expo-asset';
import { cumulativeChallenges } from '@/features/programme/services/ownChallengeStore';
import { readAllHistory } from '@/features/progress/services/historyReading';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { useCopy } from '@/shared/copy';
import { loadSkia } from '@/shared/drawing/loadSkia';
import { FONT_FILES } from '@/shared/theme';
import { resultCard } from '../utils/resultCard';
import { resultPng } from '../utils/resultImage';
import { sendImage } from './sendImage';

/** Draws a session with its records, and opens the share sheet with it. */
export async function shareResult(session, records) {
  // A finished challenge stands for its whole attempt.
  if (session.attempt) await readAllHistory();
  const card = resultCard(useCopy.getState(), {
    session,
    records,
    challenges: cumulativeChallenges(),
    sessions: useSessions.getState().sessions,
  });
  const [Skia, asset] = await Promise.all([
    loadSkia(),
    Asset.fromModule(FONT_FILES.InterExtraBold).downloadAsync(),
  ]);
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(asset.localUri));
  const font = Skia.Font(typeface, 1);
  const png = resultPng(Skia, font, useCopy.getState(), card);
  font.dispose();
  typeface.dispose();
  await sendImage(png);
}
