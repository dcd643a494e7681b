// Plays the alarm tones inside the app, one at a time.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const SOURCES = {
  morning_bells: require('../../assets/tones/morning_bells.wav'),
  marimba: require('../../assets/tones/marimba.wav'),
  beacon: require('../../assets/tones/beacon.wav'),
};

// The latest call to play. Its `player` is null while it is still starting.
let current = null;

function stop() {
  const player = current?.player;
  current = null;
  // Pausing is what hands the audio session back to other apps on iOS.
  player?.pause();
  player?.remove();
  player?.release();
}

async function play(tone, { loop = false } = {}) {
  stop();
  const playback = { player: null };
  current = playback;
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  if (current !== playback) return;

  playback.player = createAudioPlayer(SOURCES[tone]);
  playback.player.loop = loop;
  playback.player.play();
}

export const tones = { play, stop };
