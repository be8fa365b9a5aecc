import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function sendImage(png, fileName) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(png);
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
