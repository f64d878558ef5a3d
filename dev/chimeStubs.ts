import type { Services } from "../services/services";
import { recordServiceCall } from "./previewControls";

let audio: HTMLAudioElement | undefined;

export const chimeStubs: Pick<Services, "playChime" | "stopChime"> = {
  playChime: () => {
    recordServiceCall("playChime");
    audio = new Audio(require("../assets/sounds/chime.wav"));
    return audio.play();
  },
  stopChime: () => {
    recordServiceCall("stopChime");
    // In a browser, pause() would reject a play() call that is still loading the sound.
    if (audio) {
      audio.muted = true;
    }
  },
};
