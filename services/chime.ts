import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

let player: AudioPlayer | undefined;
let isPlaybackRequested = false;

export async function playChime(): Promise<void> {
  isPlaybackRequested = true;
  // Without both options, Android ignores the ringer mode and stops other apps' audio.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
  player ??= createAudioPlayer(require("../assets/sounds/chime.wav"));
  // The position stays at the end of the sound after playback.
  await player.seekTo(0);
  if (isPlaybackRequested) {
    player.play();
  }
}

export function stopChime(): void {
  isPlaybackRequested = false;
  player?.pause();
}
