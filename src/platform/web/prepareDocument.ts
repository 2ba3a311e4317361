/** The standard activation keys that react-native-web ignores: it handles Space on buttons only, and Enter on no link without `href`. */
const ACTIVATION_KEYS: Record<string, string> = {
  link: 'Enter',
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
};

function activateControl(event: KeyboardEvent): void {
  const {target, key, repeat} = event;
  if (
    target instanceof HTMLElement &&
    key === ACTIVATION_KEYS[target.role ?? '']
  ) {
    // Space would otherwise scroll the screen.
    event.preventDefault();
    if (!repeat) {
      target.click();
    }
  }
}

/** A browser downloads a font at its first use, which fails if the network has dropped by then. */
function loadFonts(): void {
  void Promise.allSettled(Array.from(document.fonts, font => font.load()));
}

/** Call it once, before the app renders in a browser. */
export function prepareDocument(): void {
  // Pressable stops the propagation of key events, so the listener uses the capture phase.
  document.addEventListener('keydown', activateControl, {capture: true});
  window.addEventListener('load', loadFonts);
}
