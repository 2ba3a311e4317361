import {formatRupees} from '../../../domain/rules/format';
import type {Order} from './state';

const STYLES = `
:root { color-scheme: light dark; --ground: #eef1f6; --surface: #fff; --ink: #141a26; --soft: #525c70; --line: #d5dae4; --accent: #2450c8; --on-accent: #fff; }
@media (prefers-color-scheme: dark) {
  :root { --ground: #10141c; --surface: #1c222e; --ink: #f2f5fa; --soft: #a6b0c3; --line: #39425a; --accent: #9db8ff; --on-accent: #10141c; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--ground); color: var(--ink); font: 16px/1.45 system-ui, sans-serif; }
header { padding: 10px 20px; background: #ffd84d; color: #141a26; font-size: 14px; font-weight: 600; text-align: center; }
main { max-width: 420px; margin: auto; padding: 20px; }
section { padding: 24px 20px; border-radius: 16px; background: var(--surface); text-align: center; }
h1 { font-size: 40px; letter-spacing: -1px; }
p { color: var(--soft); font-size: 14px; }
form { display: grid; gap: 12px; margin-top: 20px; text-align: center; }
button { min-height: 50px; border: 1px solid var(--line); border-radius: 12px; background: var(--surface); color: var(--ink); font: inherit; font-weight: 600; cursor: pointer; }
button:first-child { border: 0; background: var(--accent); color: var(--on-accent); }
button:active { opacity: .75; }`;

export function renderCheckoutPage(order: Order, isPaid: boolean): string {
  const amount = formatRupees(order.amount);
  const controls = isPaid
    ? '<button>Return to Pitchlight</button>'
    : `<button name="outcome" value="pay">Pay ${amount}</button>
      <button name="outcome" value="fail">Fail payment</button>
      <button name="outcome" value="late">Pay late</button>
      <p>A late payment takes the money now and sends its webhook after the hold has expired.</p>`;
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>Test gateway</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>Test gateway: no real money</header>
  <main>
    <section>
      <p>${isPaid ? 'This order is already paid' : 'Payment to Pitchlight'}</p>
      <h1>${amount}</h1>
      <p>${order.id}</p>
    </section>
    <form method="post">${controls}</form>
  </main>
</body>
</html>`;
}
