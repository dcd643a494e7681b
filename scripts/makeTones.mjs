// Synthesises the alarm tones into assets/tones/.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 22_050;
// iOS plays a notification sound only if it is under 30 seconds.
const SECONDS = 20;
const ATTACK_SECONDS = 0.004;
const PEAK = 0.89 * 32_767;

// A partial is [multiple of the pitch, loudness, seconds to fade]. A note is [start, MIDI number].
const TONES = {
  morning_bells: {
    phraseSeconds: 5,
    partials: [
      [1, 1, 0.9],
      [2, 0.5, 0.6],
      [3.01, 0.25, 0.35],
      [4.2, 0.15, 0.2],
    ],
    notes: [
      [0, 76],
      [0.4, 80],
      [0.8, 83],
      [1.2, 88],
      [2, 85],
      [2.4, 83],
      [2.8, 88],
    ],
  },
  marimba: {
    phraseSeconds: 2.5,
    partials: [
      [1, 1, 0.22],
      [3.93, 0.35, 0.06],
      [9.2, 0.1, 0.02],
    ],
    notes: [
      [0, 72],
      [0.18, 79],
      [0.36, 76],
      [0.54, 81],
      [0.9, 79],
      [1.08, 84],
      [1.44, 84],
    ],
  },
  beacon: {
    phraseSeconds: 1.25,
    partials: [
      [1, 1, 0.09],
      [3, 0.4, 0.08],
      [5, 0.2, 0.06],
    ],
    notes: [
      [0, 86],
      [0.16, 86],
      [0.32, 91],
      [0.48, 91],
    ],
  },
};

function strike(partials, pitch, seconds) {
  const level = partials.reduce(
    (sum, [multiple, loudness, fade]) =>
      sum +
      loudness * Math.exp(-seconds / fade) * Math.sin(2 * Math.PI * pitch * multiple * seconds),
    0,
  );
  return level * Math.min(1, seconds / ATTACK_SECONDS);
}

function playPhrase({ phraseSeconds, partials, notes }) {
  const phrase = new Float64Array(Math.round(phraseSeconds * SAMPLE_RATE));
  for (const [start, midiNumber] of notes) {
    const pitch = 440 * 2 ** ((midiNumber - 69) / 12);
    for (let age = 0; age < phrase.length; age += 1) {
      // A note's tail wraps round to the start, so the loop has no click.
      const position = (Math.round(start * SAMPLE_RATE) + age) % phrase.length;
      phrase[position] += strike(partials, pitch, age / SAMPLE_RATE);
    }
  }
  const loudest = phrase.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return phrase.map((sample) => (sample / loudest) * PEAK);
}

function monoWave(samples) {
  const text = (value) => Buffer.from(value, 'ascii');
  const long = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const short = (...values) => Buffer.from(Uint16Array.from(values).buffer);
  const chunk = (name, ...parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([text(name), long(body.length), body]);
  };
  const format = chunk('fmt ', short(1, 1), long(SAMPLE_RATE, SAMPLE_RATE * 2), short(2, 16));
  return chunk('RIFF', text('WAVE'), format, chunk('data', Buffer.from(samples.buffer)));
}

for (const [name, tone] of Object.entries(TONES)) {
  const phrase = playPhrase(tone);
  const samples = Int16Array.from(
    { length: phrase.length * (SECONDS / tone.phraseSeconds) },
    (_, index) => phrase[index % phrase.length],
  );
  writeFileSync(new URL(`../assets/tones/${name}.wav`, import.meta.url), monoWave(samples));
}
