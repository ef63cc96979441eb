import { cornerRadius, fontFamily, lightPalette, MIN_TARGET_SIZE, spacing } from '../../src/theme';

export interface SpeechPanel {
  /** Returns the input's text and clears the input. */
  takeText(): string;
  close(): void;
}

const INPUT_ID = 'simulated-speech';
const HINT_ID = 'simulated-speech-hint';

/** The hero colours are legible over both the light and the dark theme. */
const { hero } = lightPalette;

function createStyledElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: Partial<CSSStyleDeclaration>,
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  Object.assign(element.style, style);
  return element;
}

function createInput(): HTMLInputElement {
  const input = createStyledElement('input', {
    minWidth: '0',
    minHeight: `${MIN_TARGET_SIZE}px`,
    padding: `0 ${spacing.smd}px`,
    border: 'none',
    borderRadius: `${cornerRadius.md}px`,
    background: lightPalette.card,
    color: lightPalette.text,
    font: `15px ${fontFamily.regular}, sans-serif`,
  });
  input.id = INPUT_ID;
  input.autocomplete = 'off';
  input.setAttribute('aria-describedby', HINT_ID);
  return input;
}

function createForm(input: HTMLInputElement): HTMLFormElement {
  const label = createStyledElement('label', {
    color: hero.text,
    font: `13px ${fontFamily.semiBold}, sans-serif`,
  });
  label.htmlFor = INPUT_ID;
  label.textContent = 'Simulated speech';

  const hint = createStyledElement('span', {
    color: hero.softText,
    font: `12px ${fontFamily.regular}, sans-serif`,
  });
  hint.id = HINT_ID;
  hint.textContent = 'Type your words, then press Enter.';

  const form = createStyledElement('form', {
    position: 'fixed',
    top: `${spacing.sm}px`,
    left: '50%',
    transform: 'translateX(-50%)',
    zIndex: '10000',
    boxSizing: 'border-box',
    // Leaves the buttons at both ends of the app's header uncovered.
    width: 'min(278px, 100vw - 112px)',
    display: 'grid',
    gap: `${spacing.xs}px`,
    padding: `${spacing.smd}px`,
    borderRadius: `${cornerRadius.lg}px`,
    background: hero.background,
    boxShadow: `0 6px 20px ${lightPalette.backdrop}`,
  });
  form.setAttribute('aria-label', 'Browser preview');
  form.append(label, input, hint);
  return form;
}

/** Shows a text input over the app and focuses it. `onSubmit` is called on Enter. */
export function openSpeechPanel(onSubmit: () => void): SpeechPanel {
  const previousFocus = document.activeElement;
  const input = createInput();
  const form = createForm(input);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    onSubmit();
  });
  document.body.append(form);
  input.focus();

  return {
    takeText() {
      const text = input.value;
      input.value = '';
      return text;
    },
    close() {
      const hadFocus = document.activeElement === input;
      form.remove();
      if (hadFocus && previousFocus instanceof HTMLElement) previousFocus.focus();
    },
  };
}
