import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export function setKeepAwake(isEnabled: boolean): Promise<void> {
  // Android rejects when the activity is destroyed, which has already released the lock.
  return isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake().catch(() => undefined);
}
