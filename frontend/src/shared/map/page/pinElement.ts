import type { MapPin, PinKind } from '../messages';

const TEARDROP =
  'M14 35c-1.6-3.4-13-12.4-13-21a13 13 0 0 1 26 0c0 8.6-11.4 17.6-13 21z';

const GLYPHS: Partial<Record<PinKind, string>> = {
  start: 'M8.5 13.5 14 8.5l5.5 5v5.5h-11z',
  end: 'M10 20V8.5h8.5l-2 3 2 3H10',
  done: 'm9 14 3.5 3.5 6.5-7',
  missed: 'm10 10 8 8m0-8-8 8',
};

/** Only the fixed shapes are markup: everything that comes from a stop is set as text. */
export function pinElement({
  kind,
  label,
  title,
  color,
}: Pick<MapPin, 'kind' | 'label' | 'title' | 'color'>): HTMLElement {
  const glyph = GLYPHS[kind];
  const element = document.createElement('div');
  element.className = 'pin';
  element.innerHTML = `<svg viewBox="0 0 28 36"><path class="drop" d="${TEARDROP}"/><path class="glyph" d="${glyph ?? ''}"/></svg>`;
  element.dataset.kind = kind;
  if (color) element.style.setProperty('--route', `var(--${color})`);
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', title);
  if (!glyph) {
    const number = element.appendChild(document.createElement('b'));
    number.textContent = label;
    number.classList.toggle('long', label.length > 2);
  }
  return element;
}
