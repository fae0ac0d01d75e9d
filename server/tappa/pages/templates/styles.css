@font-face { font-family: Archivo; font-weight: 400; font-display: swap; src: url(/static/archivo-400.woff2); }
@font-face { font-family: Archivo; font-weight: 800; font-display: swap; src: url(/static/archivo-800.woff2); }
@font-face {
  font-family: "Noto Sans Devanagari"; font-weight: 400; font-display: swap;
  src: url(/static/noto-sans-devanagari-400.woff2); unicode-range: U+900-97F, U+200C-200D;
}
@font-face {
  font-family: "Noto Sans Devanagari"; font-weight: 700; font-display: swap;
  src: url(/static/noto-sans-devanagari-700.woff2); unicode-range: U+900-97F, U+200C-200D;
}

:root {
  color-scheme: light dark;
  --background: #fff; --surface: #fff; --surface-variant: #f0f3f1; --outline: #dce1de;
  --on-surface: #121715; --on-surface-variant: #454d49; --on-surface-muted: #636c67;
  --primary: #0a5227; --on-primary: #fff; --primary-container: #e7f1ea;
  --error: #c62828; --on-error: #fff; --error-container: #fbeaea;
  --highlight: #d7f651; --on-highlight: #0b2413; --on-hero-muted: #bfd9c8; --hero-panel: #ffffff1a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000; --surface: #111312; --surface-variant: #1b1e1c; --outline: #2a2e2c;
    --on-surface: #fff; --on-surface-variant: #b4bab6; --on-surface-muted: #8f9692;
    --primary: #34d399; --on-primary: #00210f; --primary-container: #0c2a1d;
    --error: #f87171; --on-error: #331414; --error-container: #331414;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100vh; overflow-wrap: anywhere;
  background: var(--background); color: var(--on-surface-variant);
  font: 1rem/1.5 Archivo, "Noto Sans Devanagari", system-ui, sans-serif;
}
h1 { font-size: 1.5rem; line-height: 1.25; }
h2 { font-size: 1.125rem; line-height: 1.33; }
h3 { font-size: .9375rem; }
:lang(hi) { word-spacing: .08em; }
:lang(hi) :is(h1, h2) { line-height: 1.45; }
main h1, h2, h3, strong { color: var(--on-surface); }
main > h2:not(:first-child) { margin-top: 16px; }
a { color: var(--primary); }
ul { display: grid; gap: 8px; padding-left: 20px; }
li::marker { color: var(--primary); }
.column { display: grid; grid-template-columns: 100%; gap: 12px; align-content: start; width: 100%; max-width: 600px; margin: 0 auto; padding: 20px 16px; }
.note { color: var(--on-surface-muted); font-size: .875rem; text-align: center; }

header {
  border-radius: 0 0 28px 28px; color: #fff;
  background: repeating-linear-gradient(100deg, #ffffff09 0 38px, transparent 38px 76px), linear-gradient(160deg, #0d6231, #052e17);
}
header p { color: var(--on-hero-muted); font-size: .875rem; }
.wordmark { display: flex; align-items: center; gap: 6px; font-size: 1.5rem; font-weight: 800; letter-spacing: -1px; line-height: 1; }
.wordmark:not(:last-child) { margin-bottom: 8px; }
.overline { color: var(--highlight); font-size: .75rem; }
.overline, .stats dt { font-weight: 800; }
:lang(en) :is(.overline, .stats dt) { letter-spacing: .06em; text-transform: uppercase; }
.row { display: flex; align-items: center; gap: 12px; }
.row > svg { flex: none; }
.identity { display: grid; gap: 2px; justify-items: start; }
.identity .badge { margin-top: 4px; }
.centered { display: grid; gap: 8px; justify-items: center; align-content: start; text-align: center; }
.badge { padding: 4px 12px; border-radius: 99px; background: var(--hero-panel); font-size: .75rem; font-weight: 800; }
.badge.highlighted { background: var(--highlight); color: var(--on-highlight); }
.matchup { display: grid; grid-template-columns: 1fr auto 1fr; gap: 8px; font-size: .9375rem; line-height: 1.35; }
.versus { margin-top: 20px; color: var(--highlight); font-size: 1.25rem; }
.score-row { padding: 10px 14px 10px 10px; border-radius: 16px; background: var(--hero-panel); font-size: .9375rem; line-height: 1.35; }
.score { flex: none; margin-left: auto; font-size: 2rem; font-variant-numeric: tabular-nums; }
.score small { color: var(--highlight); font-size: 1.125rem; }
.lost .score { opacity: .75; }
.stats { display: flex; padding: 12px 4px; border-radius: 16px; background: var(--hero-panel); text-align: center; }
.stats div { display: flex; flex: 1; flex-direction: column-reverse; }
.stats dt { color: var(--on-hero-muted); font-size: .6875rem; }
:lang(hi) :is(.overline, .stats dt) { font-size: .8125rem; }
.stats dd { font-size: 1.25rem; font-weight: 800; }

.club-color-0 { color: #1d4ed8; }
.club-color-1 { color: #b45309; }
.club-color-2 { color: #be123c; }
.club-color-3 { color: #6d28d9; }
.club-color-4 { color: #0f766e; }
.club-color-5 { color: #334155; }
.club-color-6 { color: #a21caf; }
.club-color-7 { color: #0369a1; }

.illustration { max-width: 100%; fill: var(--surface); stroke: var(--primary); stroke-linecap: round; stroke-linejoin: round; }
.backdrop { fill: var(--primary-container); stroke: none; }
.trajectory { fill: none; stroke: var(--on-surface-muted); stroke-width: 1.8; stroke-dasharray: 2 6; }
.icon-tile { align-self: start; margin-top: 2px; padding: 9px; border-radius: 12px; background: var(--primary-container); fill: var(--primary); }
.message { margin: 28px 0 12px; text-wrap: balance; }
.message h1 { margin-top: 12px; }
.prompt { gap: 2px; margin-top: 4px; text-wrap: balance; }

.card { display: grid; gap: 12px; padding: 16px; border: 1px solid var(--outline); border-radius: 16px; background: var(--surface); }
.card.tinted { border: 0; background: var(--primary-container); }
.card.divided { font-size: .875rem; }
.card.divided > * + * { padding-top: 12px; border-top: 1px solid var(--outline); }
.card dt { color: var(--on-surface-muted); font-size: .8125rem; }
.card dd { color: var(--on-surface); font-weight: 800; }
.invite-code { font-size: 1.75rem; letter-spacing: .12em; user-select: all; }

.buttons { display: grid; gap: 8px; }
.button {
  display: grid; place-items: center; min-height: 52px; padding: 8px 20px;
  border: 0; border-radius: 99px; background: var(--primary); color: var(--on-primary);
  font: inherit; font-weight: 800; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { transform: scale(.97); }
.button + .button { background: var(--primary-container); color: var(--primary); }
.button.danger { background: var(--error); color: var(--on-error); }
.inline-action { padding: 12px 0; font-weight: 800; text-decoration: none; white-space: nowrap; }

form { display: grid; gap: 12px; }
label { margin-bottom: -6px; font-size: .8125rem; font-weight: 800; }
input {
  width: 100%; min-height: 52px; padding: 0 14px; border: 1px solid var(--outline); border-radius: 12px;
  background: var(--surface-variant); color: var(--on-surface); font: inherit; font-size: 1.125rem;
}
input:focus { outline: 2px solid var(--primary); outline-offset: -2px; }
input[aria-invalid] { outline: 2px solid var(--error); outline-offset: -2px; }
#code { font-size: 1.5rem; font-weight: 800; letter-spacing: .3em; text-align: center; }
.error { margin-top: -6px; color: var(--error); font-size: .875rem; }
.warning { padding: 12px 14px; border-radius: 12px; background: var(--error-container); color: var(--error); font-size: .875rem; font-weight: 800; }

footer { margin-top: auto; }
footer .column { gap: 0; padding-top: 0; }
nav { display: flex; flex-wrap: wrap; justify-content: center; }
nav a { padding: 12px 8px; color: var(--on-surface-muted); font-size: .875rem; text-underline-offset: 5px; }
