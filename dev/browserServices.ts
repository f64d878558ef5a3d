import { deviceServices } from "../services/deviceServices";
import type { Services } from "../services/services";
import { chimeStubs } from "./chimeStubs";
import { installPreviewControls, recordServiceCall } from "./previewControls";
import { openPreviewStores } from "./previewStores";
import { shareStubs } from "./shareStubs";

const DEFAULT_SAMPLE_SEED = 7;

/** Returns real SQLite, and a stub for each service that a browser lacks. */
export function createBrowserServices(): Services {
  installPreviewControls();
  const query = new URLSearchParams(location.search);
  const initialGames = {
    sampleGameCount: Number(query.get("sampleGames")),
    sampleSeed: Number(query.get("sampleSeed") ?? DEFAULT_SAMPLE_SEED),
    includesEdgeCases: query.has("edgeCaseGames"),
  };

  return {
    ...deviceServices,
    ...chimeStubs,
    ...shareStubs,
    openStores: () => openPreviewStores(initialGames),
    triggerHaptic: async (kind) => recordServiceCall("triggerHaptic", kind),
    setKeepAwake: async (isEnabled) => recordServiceCall("setKeepAwake", isEnabled),
    announceText: (text) => recordServiceCall("announceText", text),
    moveScreenReaderFocus: () => recordServiceCall("moveScreenReaderFocus"),
    setColorScheme: (theme) => recordServiceCall("setColorScheme", theme),
    confirmAction: async (confirmation) => {
      recordServiceCall("confirmAction", confirmation);
      return window.confirm(`${confirmation.title}\n\n${confirmation.message}`);
    },
  };
}
