jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

/** Loads a new instance of the adapter, which keeps its player in module state. */
function loadChime() {
  jest.resetModules();
  const audio = jest.requireMock("expo-audio");
  const playerCalls: string[] = [];
  audio.createAudioPlayer.mockReturnValue({
    seekTo: async (seconds: number) => playerCalls.push(`seekTo(${seconds})`),
    play: () => playerCalls.push("play"),
    pause: () => playerCalls.push("pause"),
  });
  return { audio, playerCalls, ...jest.requireActual("../chime") };
}

describe("playChime", () => {
  it("respects the silent switch and mixes with the audio of other apps", async () => {
    const { audio, playChime } = loadChime();

    await playChime();

    expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: "mixWithOthers",
    });
  });

  it("seeks to the start before each playback", async () => {
    const { playerCalls, playChime } = loadChime();

    await playChime();
    await playChime();

    expect(playerCalls).toEqual(["seekTo(0)", "play", "seekTo(0)", "play"]);
  });

  it("creates one player for all playbacks", async () => {
    const { audio, playChime } = loadChime();

    await Promise.all([playChime(), playChime()]);

    expect(audio.createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  it("plays after an earlier stopChime", async () => {
    const { playerCalls, playChime, stopChime } = loadChime();
    stopChime();

    await playChime();

    expect(playerCalls).toEqual(["seekTo(0)", "play"]);
  });
});

describe("stopChime", () => {
  it("pauses the playback", async () => {
    const { playerCalls, playChime, stopChime } = loadChime();
    await playChime();

    stopChime();

    expect(playerCalls).toEqual(["seekTo(0)", "play", "pause"]);
  });

  it("cancels a playback that has not started yet", async () => {
    const { playerCalls, playChime, stopChime } = loadChime();
    const playback = playChime();

    stopChime();
    await playback;

    expect(playerCalls).not.toContain("play");
  });
});
