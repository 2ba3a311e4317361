/* The font files are subsets of Poppins (SIL Open Font License). Devanagari loads only when a name needs it. */
@font-face {
  font-family: Poppins;
  font-display: swap;
  src: url(Poppins-Regular.woff2);
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(Poppins-SemiBold.woff2);
}
@font-face {
  font-family: Poppins;
  font-display: swap;
  src: url(Poppins-Regular-Devanagari.woff2);
  unicode-range: U+900-97F, U+200C-200D;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(Poppins-SemiBold-Devanagari.woff2);
  unicode-range: U+900-97F, U+200C-200D;
}

:root {
  --ground: #f3f5f1;
  --surface: #ffffff;
  --ink: #151a16;
  --soft: #565e57;
  --line: #e1e5df;
  --violet: #5b55d6;
  --success: #17743f;
  --warning: #9a5200;
  --danger: #c22b2b;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #131714;
    --surface: #212722;
    --ink: #f5f7f3;
    --soft: #a9b2aa;
    --line: #343c35;
    --violet: #a5a1f7;
    --success: #5bd68f;
    --warning: #ffb265;
    --danger: #ff8585;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--violet);
  outline-offset: 2px;
}
body {
  max-width: 450px;
  margin: auto;
  padding: 12px min(20px, 4vw);
  background: var(--ground);
  color: var(--ink);
  font:
    0.9375rem/1.55 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body:has(article) {
  max-width: 680px;
}
main {
  display: grid;
  gap: 12px;
  margin-top: 12px;
}
h1,
h2,
strong {
  font-weight: 600;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
}
a {
  color: var(--violet);
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
footer a {
  padding: 12px;
  color: var(--soft);
  font-size: 0.875rem;
}

article h2 {
  margin-top: 24px;
}
article p,
article li {
  margin-top: 8px;
}
article ul {
  padding-left: 20px;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: inherit;
  font-size: 1.125rem;
  font-weight: 600;
  text-decoration: none;
}
.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--surface);
}
article.card {
  padding: 24px 20px;
}
.cover {
  display: block;
  width: 100%;
  aspect-ratio: 2.2;
  margin-bottom: 16px;
  border-radius: 16px;
  object-fit: cover;
}
.emblem {
  margin: 24px 0 12px;
}
.centred {
  text-align: center;
}
.centred h1 {
  margin-bottom: 8px;
}
.label,
.soft {
  color: var(--soft);
  font-size: 0.875rem;
}
.label {
  font-weight: 600;
}
.small {
  color: var(--soft);
  font-size: 0.75rem;
}
.time {
  margin-top: 8px;
  font-size: 1.0625rem;
  font-weight: 600;
}
.struck {
  color: var(--soft);
  text-decoration: line-through;
}
.notice {
  margin-bottom: 12px;
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 16px;
  color: var(--danger);
  font-weight: 600;
}
.price {
  color: var(--violet);
}
.warning {
  color: var(--warning);
}
.paid {
  color: var(--success);
}
.paid::before {
  content: '';
  display: inline-block;
  width: 5px;
  height: 11px;
  margin-right: 10px;
  border: solid;
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: var(--ink);
  color: var(--surface);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.tonal {
  background: var(--ground);
  color: var(--ink);
}
.actions .button {
  flex: auto;
  min-height: 48px;
  padding: 0 12px;
}

.shares {
  margin: 12px 0 -8px;
  padding: 0;
}
.shares li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 60px;
  padding: 8px 0;
  border-top: 1px solid var(--line);
}
.shares .button {
  min-width: 104px;
}
.shares strong {
  flex: none;
  font-size: 0.875rem;
}
.qr {
  width: 208px;
  height: 208px;
  margin: 16px auto;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 16px;
}
.upi {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 6px 6px 6px 18px;
  border-radius: 28px;
  background: var(--ground);
  font-weight: 600;
  text-align: left;
}
