/** Headless Chromium has no voices. This collects the utterances in `globalThis.spokenTexts`. */
export function recordSpeech(page) {
  return page.addInitScript(() => {
    globalThis.spokenTexts = [];
    speechSynthesis.speak = (utterance) => {
      globalThis.spokenTexts.push(utterance.text);
      utterance.dispatchEvent(new Event('start'));
    };
  });
}
