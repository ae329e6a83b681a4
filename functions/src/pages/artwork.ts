import {html} from 'hono/html';
import {ARTWORK_COLORS} from '../../../src/theme/colors';
import {LOGO_PATHS} from '../../../src/theme/logo';

/** Markup in which `html` has escaped every interpolated string. */
export type Markup = ReturnType<typeof html>;

// From Material Design Icons, like the app's icons.
const ICON_PATHS = {
  phone:
    'M6.62 10.79c1.44 2.83 3.76 5.15 6.59 6.59l2.2-2.2c.28-.28.67-.36 1.02-.25 1.12.37 2.32.57 3.57.57a1 1 0 0 1 1 1V20a1 1 0 0 1-1 1A17 17 0 0 1 3 4a1 1 0 0 1 1-1h3.5a1 1 0 0 1 1 1c0 1.25.2 2.45.57 3.57.11.35.03.74-.25 1.02z',
  star: 'M12 17.27 18.18 21l-1.64-7.03L22 9.24l-7.19-.62L12 2 9.19 8.62 2 9.24l5.45 4.73L5.82 21z',
  verified:
    'm23 12-2.44-2.78.34-3.68-3.61-.82-1.89-3.18L12 3 8.6 1.54 6.71 4.72l-3.61.81.34 3.68L1 12l2.44 2.78-.34 3.69 3.61.82 1.89 3.18L12 21l3.4 1.46 1.89-3.18 3.61-.82-.34-3.68zm-13 5-4-4 1.41-1.41L10 14.17l6.59-6.59L18 9z',
};

export function renderIcon(name: keyof typeof ICON_PATHS): Markup {
  return html`<svg aria-hidden="true" width="20" height="20" viewBox="0 0 24 24">
    <path fill="currentColor" d="${ICON_PATHS[name]}" />
  </svg>`;
}

export function renderLogo(size: number): Markup {
  const {logoTop, logoBottom, logoHouse, logoDoor, white} = ARTWORK_COLORS;
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    aria-hidden="true"
    width="${size}"
    height="${size}"
    viewBox="0 0 96 96">
    <linearGradient id="logo-${size}" x2="1" y2="1">
      <stop stop-color="${logoTop}" />
      <stop offset="1" stop-color="${logoBottom}" />
    </linearGradient>
    <rect width="96" height="96" rx="26" fill="url(#logo-${size})" />
    <path d="${LOGO_PATHS.pin}" fill="${white}" />
    <path d="${LOGO_PATHS.house}" fill="${logoHouse}" />
    <path d="${LOGO_PATHS.door}" fill="${logoDoor}" />
  </svg>`;
}
