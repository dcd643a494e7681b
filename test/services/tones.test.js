import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { ALARM_SOUNDS } from '../../src/domain/settingsSchema';
import { tones } from '../../src/services/tones';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../../assets/tones/morning_bells.wav', () => 'morning_bells');
jest.mock('../../assets/tones/marimba.wav', () => 'marimba');
jest.mock('../../assets/tones/beacon.wav', () => 'beacon');

let players;
const sounding = () => players.filter(({ playing }) => playing).map(({ source }) => source);

beforeEach(() => {
  players = [];
  createAudioPlayer.mockImplementation((source) => {
    const player = {
      source,
      play: () => Object.assign(player, { playing: true }),
      pause: () => Object.assign(player, { playing: false }),
      // As in expo-audio, this neither silences the player nor frees it.
      remove: () => Object.assign(player, { removed: true }),
      release: () => Object.assign(player, { released: true }),
    };
    players.push(player);
    return player;
  });
});

afterEach(() => tones.stop());

test.each(ALARM_SOUNDS)('%s plays once by default', async (tone) => {
  await tones.play(tone);
  expect(players).toMatchObject([{ source: tone, playing: true, loop: false }]);
});

test('an alarm loops, even in silent mode', async () => {
  await tones.play('beacon', { loop: true });
  expect(players).toMatchObject([{ loop: true }]);
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test('a tone replaces the one that is playing', async () => {
  await tones.play('beacon');
  await tones.play('marimba');
  expect(sounding()).toEqual(['marimba']);
});

test('a tone replaces one that is still starting', async () => {
  await Promise.all([tones.play('beacon'), tones.play('marimba')]);
  expect(sounding()).toEqual(['marimba']);
});

test('stopping silences the player and frees it', async () => {
  await tones.play('beacon');
  tones.stop();
  expect(players).toMatchObject([{ playing: false, removed: true, released: true }]);
});

test('a tone stopped while it is starting never sounds', async () => {
  const starting = tones.play('beacon', { loop: true });
  tones.stop();
  await starting;
  expect(sounding()).toEqual([]);
});
