import { loadAsync as loadFonts } from 'expo-font';

import { FONT_SOURCES } from '@/theme/fonts';

const MIN_FRAMED_WINDOW_WIDTH = 860;

export function isFrameNeeded(): boolean {
  return window.parent === window && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;
}

/** Loads this page again in a phone-sized iframe, where window dimensions and modals are those of a phone. */
export function showPhoneFrame(): void {
  const iframe = Object.assign(document.createElement('iframe'), { title: 'Tane', src: window.location.href });
  iframe.addEventListener('load', () => {
    // Copies the route to the address bar, so that a reload stays on the same screen.
    const observer = new MutationObserver(() => {
      const url = iframe.contentWindow?.location.href;
      if (url !== window.location.href) history.replaceState(null, '', url);
    });
    if (iframe.contentDocument) observer.observe(iframe.contentDocument, { subtree: true, attributes: true });
  });

  const phone = Object.assign(document.createElement('div'), { className: 'phone' });
  phone.append(iframe);
  document.body.className = 'framed';
  document.body.replaceChildren(phone);
  void loadFonts(FONT_SOURCES);
}
