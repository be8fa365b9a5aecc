// Writes assets/sounds and the heartbeat. Each sound has its own shape: work rises, rest falls, the finish is a fanfare.
import { mkdirSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { CUES, soundNameOf } from '@/features/cues/constants/cueTable';

const SAMPLE_RATE = 22_050;
const FADE_SEC = 0.008;
const FOLDER = 'assets/sounds';

const SOUNDS = [
  ...Object.entries(CUES).map(([kind, { notes }]) => [soundNameOf(kind), notes]),
  // Short, since iOS may lower other audio while a notification sounds.
  ['silent.wav', '0:0.05'],
];

function samplesOf(note) {
  const [hertz, seconds] = note.split(':').map(Number);
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const angle = 2 * Math.PI * hertz * time;
    // The overtones carry a small speaker through music.
    const wave = (Math.sin(angle) + 0.3 * Math.sin(2 * angle) + 0.25 * Math.sin(3 * angle)) / 1.3;
    const envelope = Math.min(1, time / FADE_SEC, (seconds - time) / (4 * FADE_SEC));
    return Math.round(wave * envelope * 0.95 * 32_767);
  });
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, notes] of SOUNDS) {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', notes.split(' ').flatMap(samplesOf));
  writeFileSync(`${FOLDER}/${name}`, wav.toBuffer());
}

// MP3 at its lowest rate (16 kHz, mono, 8 kbit/s), where a header and zeros are 36 ms of silence. It is long,
// since iOS may suspend the app in the gap at each end, and outside FOLDER, which notifications get a copy of.
const SILENT_FRAME = Buffer.concat([Buffer.from('fff318c0', 'hex')], 36);
writeFileSync('assets/heartbeat.mp3', Buffer.concat(Array(1_700).fill(SILENT_FRAME)));
