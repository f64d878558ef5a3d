import { randomUUID } from "node:crypto";

import type { Services } from "../../services/services";
import type { Stores } from "../../storage/stores";
import { openBundledDictionaryStore } from "../dictionary";

export const dictionaryStore = openBundledDictionaryStore();

/** Every service succeeds and records its calls. The user accepts every confirmation. */
export function createFakeServices(stores: Stores) {
  const services: Services = {
    openStores: jest.fn().mockResolvedValue(stores),
    openDictionaryStore: jest.fn().mockResolvedValue(dictionaryStore),
    createId: jest.fn(() => randomUUID()),
    playChime: jest.fn().mockResolvedValue(undefined),
    stopChime: jest.fn(),
    triggerHaptic: jest.fn().mockResolvedValue(undefined),
    setKeepAwake: jest.fn().mockResolvedValue(undefined),
    confirmAction: jest.fn().mockResolvedValue(true),
    announceText: jest.fn(),
    moveScreenReaderFocus: jest.fn(),
    setColorScheme: jest.fn(),
    setRootBackgroundColor: jest.fn().mockResolvedValue(undefined),
    hideSplashScreen: jest.fn(),
    composeSms: jest.fn().mockResolvedValue("presented"),
    composeMail: jest.fn().mockResolvedValue("presented"),
    printHtml: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
  };
  return jest.mocked(services);
}
