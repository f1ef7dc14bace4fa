import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { IdentityProvider } from '@certspar/core';
import escapeHtml from 'escape-html';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { htmlPage } from './htmlPage';
import { TEST_LOGINS } from './testLogins';

function loginPage(request: URL): string {
  const links = TEST_LOGINS.map(({ label, email, displayName }) => {
    const chosen = new URL(request);
    chosen.searchParams.set('login_hint', email);
    return `<a class="card" href="${escapeHtml(chosen.href)}"><strong>${label}</strong> ${displayName}, ${email}</a>`;
  });
  return htmlPage('Test logins', `<p>Choose who to be.</p>${links.join('')}`);
}

/** A local OpenID Connect issuer whose sign-in page lists the test logins. */
export async function startIdentityProvider(host: string, publicHost: string) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('ES256');
  const service = new OAuth2Service(issuer);

  const emailByCode = new Map<unknown, unknown>();
  service.on('beforeAuthorizeRedirect', ({ url }, request) => {
    emailByCode.set(url.searchParams.get('code'), request.query.login_hint);
  });
  service.on('beforeTokenSigning', ({ payload }, request) => {
    const email = emailByCode.get(request.body.code);
    Object.assign(payload, { sub: email, email, email_verified: true });
  });

  const listener = createServer((request, response) => {
    const url = new URL(request.url ?? '/', issuer.url);
    if (url.pathname === '/authorize' && !url.searchParams.has('login_hint')) {
      response.writeHead(200, { 'content-type': 'text/html' }).end(loginPage(url));
    } else {
      service.requestHandler(request, response);
    }
  }).listen(0, host);
  await once(listener, 'listening');
  issuer.url = `http://${publicHost}:${(listener.address() as AddressInfo).port}`;

  const provider: IdentityProvider = {
    id: 'test-logins',
    name: 'a test login',
    issuer: issuer.url,
    clientId: 'certspar-dev',
  };
  return { provider, close: () => listener.close().closeAllConnections() };
}
