import { expect, type BrowserContext, type Page } from '@playwright/test';
import { passTime } from './clock';
import { button, field } from './ledger';

const HOLD_MS = 700;

interface Script {
  availability?: 'available' | 'downloadable' | 'unavailable';
  /** The error that every start meets, such as `not-allowed`. */
  error?: string;
}

/** Puts a scripted recogniser in the browser's place, under both its names. Call it before the page loads. */
export async function installSpeech(page: Page | BrowserContext, script: Script = {}) {
  // As text, so that no compiler's helpers end up in it.
  await page.addInitScript(`{
    const speech = (window.scriptedSpeech = { availability: 'available', started: [], ...${JSON.stringify(script)} });
    window.SpeechRecognition = window.webkitSpeechRecognition = class {
      static available = async ({ processLocally }) => (processLocally ? speech.availability : 'available');
      results = [];
      start() {
        speech.started.push({ lang: this.lang, processLocally: this.processLocally, continuous: this.continuous });
        speech.current = this;
        setTimeout(() => (speech.error ? this.fail(speech.error) : this.onstart?.()));
      }
      hear(transcript, isFinal = false, rivals = []) {
        const finals = this.results.filter((result) => result.isFinal);
        this.results = [...finals, Object.assign([transcript, ...rivals].map((text) => ({ transcript: text, confidence: 0 })), { isFinal })];
        this.onresult?.({ resultIndex: finals.length, results: this.results });
      }
      stop() {
        setTimeout(() => {
          const last = this.results.at(-1);
          speech.finalAt = performance.now();
          if (last && !last.isFinal) this.hear(last[0].transcript, true);
          this.end();
        });
      }
      abort() {
        setTimeout(() => this.fail('aborted'));
      }
      fail(error) {
        this.onerror?.({ error });
        this.end();
      }
      end() {
        if (speech.current === this) speech.current = null;
        this.onend?.();
      }
    };
  }`);
}

export const talkButton = (page: Page) => page.getByRole('button', { name: 'Hold to talk' });

/** Gives the recogniser that is listening some words. */
export async function hear(page: Page, words: string, { isFinal = false, rivals = [] } = {}) {
  await expect.poll(() => page.evaluate('Boolean(scriptedSpeech.current)')).toBe(true);
  await page.evaluate(`scriptedSpeech.current.hear(${JSON.stringify(words)}, ${isFinal}, ${JSON.stringify(rivals)})`);
}

/** Presses the talk button and speaks for long enough, without letting go. */
export async function holdAndSpeak(page: Page, sentence: string) {
  await talkButton(page).hover();
  await page.mouse.down();
  await hear(page, sentence);
  await passTime(page, HOLD_MS);
}

/** The whole gesture, on the Expenses tab. Needs `installSpeech`. */
export async function say(page: Page, sentence: string) {
  await holdAndSpeak(page, sentence);
  await page.mouse.up();
  await expect.poll(() => page.evaluate('scriptedSpeech.current')).toBeNull();
}

export async function startTyping(page: Page) {
  const sentence = field(page, 'Type a sentence');
  await expect(button(page, /^(Use|Hide) the keyboard$/)).toBeVisible();
  await expect(async () => {
    if (!(await sentence.isVisible())) await button(page, 'Use the keyboard').click({ timeout: 1000 });
    await sentence.focus({ timeout: 1000 });
  }).toPass();
}
