// Writes assets/sounds. Each sound has its own shape: work rises, rest falls, the finish is a fanfare.
import { mkdirSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 22_050;
const FADE_SEC = 0.008;
const FOLDER = 'assets/sounds';

// Notes are [hertz, seconds], and 0 Hz is a gap.
const SOUNDS = {
  cue_countdown: [[880, 0.12]],
  cue_work: [
    [1175, 0.14],
    [0, 0.03],
    [1760, 0.45],
  ],
  cue_rest: [
    [784, 0.22],
    [523, 0.5],
  ],
  cue_notice: [
    [1319, 0.09],
    [0, 0.07],
    [1319, 0.09],
    [0, 0.07],
    [1319, 0.09],
  ],
  cue_finish: [
    [784, 0.15],
    [1047, 0.15],
    [1319, 0.15],
    [1568, 0.7],
  ],
  silent: [[0, 0.5]],
};

function samplesOf([hertz, seconds]) {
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
for (const [name, notes] of Object.entries(SOUNDS)) {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', notes.flatMap(samplesOf));
  writeFileSync(`${FOLDER}/${name}.wav`, wav.toBuffer());
}
