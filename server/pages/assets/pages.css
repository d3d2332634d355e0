@font-face {
  font-family: VT323;
  src: url('/assets/vt323.ttf');
  font-display: swap;
}

/* The app's tokens. The server is deployed without the app, so a test keeps the two equal. */
:root {
  --ground: #07100c;
  --panel: #0d1c15;
  --rule: #1f4433;
  --edge: #3f7d60;
  --mint: #5cf2a6;
  --foam: #e8fff3;
  --sage: #7fae96;
  --amber: #ffc24b;
  --coral: #ff7a6b;
}

* {
  box-sizing: border-box;
  margin: 0;
  font: inherit;
  font-variant-ligatures: none;
}

:focus-visible {
  outline: 2px solid var(--foam);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--ground);
  color: var(--foam);
  font:
    1.375rem/1.1 VT323,
    monospace;
  overflow-wrap: anywhere;
}

header {
  padding: 6px 16px;
  border-bottom: 2px solid var(--mint);
  background: repeating-linear-gradient(#1f443380 0 1px, transparent 1px 4px);
  color: var(--mint);
  font-size: 2.5rem;
  text-align: center;
  text-shadow: 0 0 8px #5cf2a699;
}

header,
h1,
h2,
label,
button,
.button,
footer {
  text-transform: uppercase;
}

main {
  --tone: var(--mint);
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 640px;
  margin: 0 auto;
  padding: 24px 16px;
}

.amber {
  --tone: var(--amber);
}

.coral {
  --tone: var(--coral);
}

.prompt {
  max-width: 440px;
  text-align: center;
}

svg {
  align-self: center;
  width: min(112px, 14vh);
  padding: 12px;
  border: 2px solid var(--rule);
  background: var(--panel);
  fill: none;
  stroke: var(--tone);
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  color: var(--tone);
  font-size: 2rem;
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 12px;
  color: var(--sage);
  letter-spacing: 1px;
}

h2::after {
  content: '';
  flex: 1;
  min-width: 16px;
  border-top: 2px solid var(--rule);
}

ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
  list-style: '> ';
}

a,
::marker {
  color: var(--mint);
}

b {
  color: var(--foam);
}

.lead,
.note,
label {
  color: var(--sage);
}

.note,
.error,
label {
  font-size: 1.25rem;
}

.prompt .lead {
  text-wrap: balance;
}

.prompt .note {
  padding: 12px;
  border: 2px solid var(--rule);
  background: var(--panel);
  text-align: left;
}

form {
  display: flex;
  flex-direction: column;
  gap: 8px;
  text-align: left;
}

.field {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-left: 12px;
  border: 2px solid var(--edge);
  background: var(--panel);
}

.field::before {
  content: '>';
  color: var(--mint);
}

.field:focus-within {
  border-color: var(--mint);
}

.field:has([aria-invalid='true']) {
  border-color: var(--coral);
}

.field input {
  width: 100%;
  min-height: 48px;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: var(--foam);
  caret-color: var(--mint);
  font-size: 1.5rem;
}

#code {
  font-size: 2.5rem;
  letter-spacing: 0.25em;
}

.error {
  color: var(--coral);
}

button,
.button {
  min-height: 48px;
  padding: 12px;
  border: 0;
  border-radius: 0;
  background: var(--tone);
  color: var(--ground);
  text-decoration: none;
  cursor: pointer;
}

.plain {
  background: none;
  color: var(--mint);
}

a:active,
button:active,
button:disabled {
  opacity: 0.6;
}

footer {
  display: flex;
  justify-content: center;
  border-top: 2px solid var(--rule);
}

footer a {
  padding: 12px 16px;
  color: var(--sage);
  text-decoration: none;
}
