import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// One name, so that the cache holds only the latest image.
const imageFile = () => new File(Paths.cache, 'workout-result.png');

export async function sendImage(png) {
  const file = imageFile();
  file.create({ overwrite: true });
  await file.write(png);
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}

export function removeSentImage() {
  const file = imageFile();
  if (file.exists) file.delete();
}
