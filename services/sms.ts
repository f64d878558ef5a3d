import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Platform } from "react-native";

import { hasErrorCode, waitForPresentation } from "./dialogResults";
import type { ComposeResult } from "./shareServices";

// The underscores are not typos: Expo's conversion of class names splits the acronym.

/** Android's MissingSMSAppException: the device has telephony hardware but no messaging app. */
const MISSING_APP_CODE = "ERR_MISSING_SM_SAPP";

/** iOS's SMSPendingException: a composer closed without a result, which blocks every later one. */
const PENDING_COMPOSER_CODE = "ERR_S_MS_PENDING";

export async function composeSms(text: string): Promise<ComposeResult> {
  if (!(await isAvailableAsync())) {
    return "unavailable";
  }
  try {
    await presentComposer(text);
    return "presented";
  } catch (error) {
    if (hasErrorCode(error, MISSING_APP_CODE) || hasErrorCode(error, PENDING_COMPOSER_CODE)) {
      return "unavailable";
    }
    throw error;
  }
}

/**
 * An iPhone reports a failed send, so its result is awaited. An iPad reports nothing after a tap
 * outside the composer, and Android reports nothing until the app's activity resumes.
 */
function presentComposer(text: string): Promise<unknown> {
  const composerResult = sendSMSAsync([], text);
  const isIphone = Platform.OS === "ios" && !Platform.isPad;
  return isIphone ? composerResult : waitForPresentation(composerResult);
}
