import { format } from "node:util";

/** react-native-modal 13 causes this warning when it first opens. */
const INTERACTION_MANAGER_WARNING = "InteractionManager has been deprecated";

const messages: string[] = [];

function recordMessage(...parameters: unknown[]) {
  messages.push(format(...parameters));
}

function interceptConsole() {
  jest.spyOn(console, "error").mockImplementation(recordMessage);
  jest.spyOn(console, "warn").mockImplementation(recordMessage);
}

// The first call covers the imports of the test file.
interceptConsole();
beforeEach(interceptConsole);

// Throwing from the console method itself would not work: the code under test can catch that.
afterEach(() => {
  const unexpectedMessages = messages
    .splice(0)
    .filter((message) => !message.startsWith(INTERACTION_MANAGER_WARNING));
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n${unexpectedMessages.join("\n")}`);
  }
});
