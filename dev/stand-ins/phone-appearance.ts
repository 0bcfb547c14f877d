import { colors, gradients } from '@/theme';

const CSS = `
  html { background: ${colors.backdrop}; color-scheme: dark; }
  * { scrollbar-width: none; }
  #root { max-width: 430px; margin: 0 auto; }
  /* react-native-web ignores thumbColor on a switch that is on. */
  div:has(+ input[role='switch']) { background-color: ${colors.textPrimary} !important; }
  /* masked-view draws only its mask in a browser. */
  [role='group'] > [dir]:only-child[style*='Bricolage'] {
    background: linear-gradient(100deg, ${gradients.accent.join()}) text;
    -webkit-text-fill-color: transparent;
  }
`;

/** A browser scrolls a clipped view to reveal a focused control, such as one in a sheet that is sliding in. */
function resetClippedScroll({ target }: Event) {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
    target.scrollTop = 0;
}

/** Removes the ways in which a browser draws the app differently from a phone. */
export function applyPhoneAppearance() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: CSS }));
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
}
