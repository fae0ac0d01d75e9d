@font-face { font-family: Archivo; font-weight: 400; font-display: swap; src: url(/static/archivo-400.woff2); }
@font-face { font-family: Archivo; font-weight: 800; font-display: swap; src: url(/static/archivo-800.woff2); }
@font-face {
  font-family: "Noto Sans Devanagari"; font-weight: 700; font-display: swap;
  src: url(/static/noto-sans-devanagari-700.woff2); unicode-range: U+900-97F, U+200C-200D;
}

:root {
  color-scheme: light dark;
  --background: #fff; --surface: #fff; --surface-variant: #f0f3f1; --outline: #dce1de;
  --on-surface: #121715; --on-surface-variant: #454d49; --on-surface-muted: #636c67;
  --primary: #0a5227; --on-primary: #fff; --primary-container: #e7f1ea;
  --error: #c62828; --error-container: #fbeaea;
  --highlight: #d7f651; --on-highlight: #0b2413; --on-hero-muted: #bfd9c8; --hero-panel: #ffffff1a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000; --surface: #111312; --surface-variant: #1b1e1c; --outline: #2a2e2c;
    --on-surface: #fff; --on-surface-variant: #b4bab6; --on-surface-muted: #8f9692;
    --primary: #34d399; --on-primary: #00210f; --primary-container: #0c2a1d;
    --error: #f87171; --error-container: #331414;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100vh; overflow-wrap: anywhere;
  background: var(--background); color: var(--on-surface-variant);
  font: 1rem/1.5 Archivo, "Noto Sans Devanagari", system-ui, sans-serif;
}
h1 { font-size: 1.75rem; line-height: 1.2; }
h2 { font-size: 1.125rem; line-height: 1.33; }
h2, strong { color: var(--on-surface); }
main > h2:not(:first-child) { margin-top: 16px; }
a { color: var(--primary); }
ul { display: grid; gap: 8px; padding-left: 20px; }
li::marker { color: var(--primary); }
.column { display: grid; gap: 12px; align-content: start; width: 100%; max-width: 600px; margin: 0 auto; padding: 20px 16px; }
.note { color: var(--on-surface-muted); font-size: .875rem; text-align: center; }

header {
  border-radius: 0 0 28px 28px; color: #fff;
  background: repeating-linear-gradient(100deg, #ffffff09 0 38px, transparent 38px 76px), linear-gradient(160deg, #0d6231, #052e17);
}
header p { color: var(--on-hero-muted); }
.wordmark { display: flex; align-items: center; gap: 6px; margin-bottom: 12px; font-size: 1.5rem; font-weight: 800; letter-spacing: -1px; line-height: 1; }
.centered { display: grid; gap: 8px; justify-items: center; align-content: start; text-align: center; }
.badge { padding: 4px 12px; border-radius: 99px; background: var(--hero-panel); font-size: .75rem; font-weight: 800; }
.badge.highlighted { background: var(--highlight); color: var(--on-highlight); }
.matchup { display: grid; grid-template-columns: 1fr auto 1fr; gap: 12px; margin: 8px 0; }
.versus { margin-top: 20px; color: var(--highlight); font-size: 1.5rem; }
.score { font-size: 2.25rem; font-variant-numeric: tabular-nums; line-height: 1; }
.score.winning { color: var(--highlight); }
.stats { display: flex; padding: 12px 4px; border-radius: 16px; background: var(--hero-panel); text-align: center; }
.stats div { display: flex; flex: 1; flex-direction: column-reverse; }
.stats dt { font-size: .6875rem; letter-spacing: .06em; text-transform: uppercase; }
.stats dd { font-size: 1.25rem; font-weight: 800; }

.club-color-0 { color: #1d4ed8; }
.club-color-1 { color: #b45309; }
.club-color-2 { color: #be123c; }
.club-color-3 { color: #6d28d9; }
.club-color-4 { color: #0f766e; }
.club-color-5 { color: #334155; }
.club-color-6 { color: #a21caf; }
.club-color-7 { color: #0369a1; }

.card { display: grid; gap: 10px; padding: 16px; border: 1px solid var(--outline); border-radius: 16px; background: var(--surface); }
.card.tinted { border: 0; background: var(--primary-container); }
.card dt { color: var(--on-surface-muted); font-size: .8125rem; }
.card dd { color: var(--on-surface); font-weight: 800; }
.invite-code { font-size: 1.75rem; letter-spacing: .12em; user-select: all; }

.buttons { display: flex; flex-wrap: wrap; gap: 8px; }
.button {
  display: grid; flex: 1 1 auto; place-items: center; min-height: 52px; padding: 8px 20px;
  border: 0; border-radius: 99px; background: var(--primary); color: var(--on-primary);
  font: inherit; font-weight: 800; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { transform: scale(.97); }
.button.tonal { background: var(--primary-container); color: var(--primary); }
.button.danger { background: var(--error-container); color: var(--error); }

form { display: grid; gap: 12px; }
label { margin-bottom: -6px; font-size: .8125rem; font-weight: 800; }
input {
  width: 100%; min-height: 52px; padding: 0 14px; border: 2px solid var(--outline); border-radius: 12px;
  background: var(--surface-variant); color: var(--on-surface); font: inherit; font-size: 1.125rem;
}
input:focus { border-color: var(--primary); outline: 0; }
input[aria-invalid] { border-color: var(--error); }
.error { margin-top: -6px; color: var(--error); font-size: .875rem; }

footer { margin-top: auto; }
nav { display: flex; flex-wrap: wrap; justify-content: center; }
nav a { padding: 12px 8px; color: var(--on-surface-muted); font-size: .875rem; }
