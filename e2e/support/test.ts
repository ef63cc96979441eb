import { test as base, expect } from '@playwright/test';

import { serveDirectory } from '../../scripts/serveDirectory';

/** Every test serves dev/dist, and fails on a console error or a request to another origin. */
export const test = base.extend({
  serverUrl: [
    async ({}, provide) => {
      const { url, closeServer } = await serveDirectory('dev/dist');
      await provide(url);
      closeServer();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ serverUrl }, provide) => provide(serverUrl),

  async context({ context, serverUrl }, provide) {
    const violations = [];
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    context.on('weberror', (webError) => violations.push(`Uncaught: ${webError.error().stack}`));
    await context.route(
      (url) => url.origin !== serverUrl,
      (route) => {
        violations.push(`Request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
