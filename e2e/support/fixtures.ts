import { test as baseTest, expect } from "@playwright/test";

export { expect };

type Guards = {
  /** The URLs of the aborted requests to other origins. The test fails unless it ends empty. */
  externalUrls: string[];
  /** The uncaught errors of every page. The test fails unless it ends empty. */
  pageErrors: Error[];
};

export const test = baseTest.extend<Guards>({
  externalUrls: [
    async ({ context, baseURL }, runTest) => {
      const externalUrls: string[] = [];
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );
      // The exported preview opens no WebSocket. A routed one never connects to its server.
      await context.routeWebSocket(/.*/, (webSocket) => {
        externalUrls.push(webSocket.url());
        return webSocket.close();
      });
      await runTest(externalUrls);
      expect(externalUrls, "requests outside the preview's origin").toEqual([]);
    },
    { auto: true },
  ],
  pageErrors: [
    async ({ context }, runTest) => {
      const pageErrors: Error[] = [];
      context.on("weberror", (webError) => pageErrors.push(webError.error()));
      await runTest(pageErrors);
      expect(pageErrors, "uncaught page errors").toEqual([]);
    },
    { auto: true },
  ],
});
