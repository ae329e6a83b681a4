import {COLORS, type Colors} from '../../../src/theme/colors';
import {RADIUS, SIZE} from '../../../src/theme/tokens';
import {FONT_FACES} from './fonts';

function declareColors(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

const FONT_RULES = FONT_FACES.map(
  ({fileName, unicodeRange, weight}) => `@font-face {
  font-family: Vazirmatn; font-weight: ${weight}; font-display: swap;
  src: url(fonts/${fileName}); unicode-range: ${unicodeRange};
}`,
);

export const STYLESHEET = `${FONT_RULES.join('\n')}
:root { color-scheme: light dark; ${declareColors(COLORS.light)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(COLORS.dark)} } }
* { box-sizing: border-box; margin: 0; }
html {
  background: linear-gradient(var(--skyTop), var(--skyMiddle) 160px, var(--background) 320px)
    no-repeat var(--background);
}
body {
  max-width: 560px; margin: auto; padding: 16px; color: var(--text);
  font: 1rem/1.75 Vazirmatn, system-ui, sans-serif; overflow-wrap: anywhere;
}
main, section, .summary { display: grid; gap: 12px; }
h1 { font-size: 1.5rem; line-height: 1.5; }
h2 { font-size: 1.0625rem; }
p, ol, dt { color: var(--textSecondary); }
ol { padding-inline-start: 24px; }
ol:lang(fa) { list-style: persian; }
a {
  display: flex; align-items: center; gap: 8px; min-height: ${SIZE.touchTarget}px;
  color: var(--text); font-weight: 700; text-decoration: none;
}
a:active { opacity: 0.7; }
svg { flex: none; }
header { display: flex; justify-content: space-between; margin-bottom: 20px; }
footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 24px; padding: 16px 0; }
footer a { color: var(--info); font-size: 0.875rem; }
section {
  padding: 20px; border: 1px solid var(--cardBorder); border-radius: ${RADIUS.card}px;
  background: var(--surface);
}
dl { display: flex; padding: 8px 0; border-radius: ${RADIUS.control}px; background: var(--surfaceMuted); }
dl div { display: flex; flex: 1; flex-direction: column-reverse; justify-content: flex-end; align-items: center; text-align: center; }
dl div + div { border-inline-start: 1px solid var(--border); }
dt { font-size: 0.8125rem; }
dd { display: flex; align-items: center; gap: 4px; font-size: 1.125rem; font-weight: 700; }
dd svg { color: var(--star); }
.brand { font-size: 1.25rem; }
.language { padding: 0 16px; border-radius: ${RADIUS.full}px; background: var(--surface); font-size: 0.875rem; }
.summary { justify-items: center; gap: 6px; text-align: center; text-wrap: balance; }
.summary > svg { margin-bottom: 10px; }
.summary img { border-radius: 50%; background: var(--infoTint); }
.button {
  flex-wrap: wrap; justify-content: center; gap: 0 8px; min-height: ${SIZE.control}px; padding: 4px 12px;
  border: 1px solid var(--border); border-radius: ${RADIUS.control}px;
}
.primary { border: 0; background: var(--primary); color: var(--onPrimary); }
.secondary { border: 0; background: var(--primaryTint); color: var(--primary); }
.row { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; }
.row .button { flex: 1 0 40%; }
.chip {
  display: flex; align-items: center; gap: 4px; padding: 4px 12px; border-radius: ${RADIUS.compactCard}px;
  background: var(--surfaceMuted); font-size: 0.875rem;
}
.info { background: var(--infoTint); color: var(--info); }
.warning { background: var(--warningTint); color: var(--warning); }
.description { white-space: pre-line; }
`;
