import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { once } from 'node:events';
import { renderLoginPage } from '../signIn/renderLoginPage.js';
import { LOOPBACK_ADDRESS } from './ports.js';

/** The HTTP routes of `fakeServer`, with a login page instead of single sign-on. */
export function createHttpApp(fakeServer) {
  const app = new Hono();

  // The authorization code is the login itself, and PKCE is not checked.
  app.get('/auth/authorize', c => c.html(renderLoginPage()));
  app.post('/auth/authorize', async c => {
    const { login } = await c.req.parseBody();
    const { state, redirect_uri: redirectUri } = c.req.query();
    const query = new URLSearchParams({ code: login.trim(), state });
    return c.redirect(`${redirectUri}?${query}`, 303);
  });
  app.post('/auth/session', async c => {
    const { code: login } = await c.req.json();
    const body = JSON.stringify(fakeServer.createSignInCode(login));
    return fakeServer.fetch(new Request(c.req.url, { method: 'POST', body }));
  });

  app.put('/backoffice/records', async c => {
    fakeServer.putRecords(await c.req.json());
    return c.body(null, 204);
  });
  app.patch('/switches', async c =>
    c.json(Object.assign(fakeServer.switches, await c.req.json())),
  );
  app.all('*', c => {
    if (fakeServer.switches.isOffline) {
      c.env.incoming.socket.destroy();
      return c.body(null);
    }
    return fakeServer.fetch(c.req.raw);
  });
  return app;
}

export async function serveFakeServer({ fakeServer, port }) {
  const app = createHttpApp(fakeServer);
  const server = serve({ fetch: app.fetch, hostname: LOOPBACK_ADDRESS, port });
  await once(server, 'listening');
}
