import { html, raw } from 'hono/html';
import { TEST_LOGINS } from './testLogins.js';

const STYLES = `
  * { box-sizing: border-box; }
  body { max-width: 420px; margin: 0 auto; padding: 8px 16px 24px; color: #101828; font: 15px system-ui, sans-serif; }
  h1 { margin: 0; font-size: 22px; }
  p, small { color: #556070; }
  button, input { width: 100%; min-height: 52px; margin: 4px 0; padding: 10px 16px; border: 1px solid #e2e5ec; border-radius: 14px; font: inherit; }
  button { background: #f1f2f7; color: inherit; font-weight: 600; text-align: left; cursor: pointer; }
  small { display: block; font-size: 13px; font-weight: 400; }
  label { display: block; margin-top: 16px; }
  .primary { background: #085ca7; color: #fff; text-align: center; }
`;

/** A page whose forms post the field `login` to the page's own URL. */
export function renderLoginPage() {
  const buttons = TEST_LOGINS.map(
    ({ login, name, description }) =>
      html`<button name="login" value="${login}">
        ${name} <small>${description}</small>
      </button>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Test sign-in</title>
      <link rel="icon" href="data:," />
      <style>
        ${raw(STYLES)}
      </style>
      <h1>Choose a test account</h1>
      <p>In production, your organization's sign-in page appears here.</p>
      <form method="post">${buttons}</form>
      <form method="post">
        <label>
          Other login <input name="login" autocapitalize="none" required />
        </label>
        <button class="primary">Sign in</button>
      </form>
    </html>`.toString();
}
