import { recordSpeech } from '../record-speech';
import { captureScreen, t, test } from './fixtures';

const ANSWER_PATHS = {
  'voice-traffic': '/voice/traffic',
  'voice-route': '/voice/route?name=sahil',
  'voice-route-missing-name': '/voice/route',
  'voice-route-unknown-name': '/voice/route?name=Uzun%20Sokak',
};

async function captureAnswer(page, name, path) {
  await page.goto(path);
  await captureScreen(page, name, page.getByText(t('voice.actions.stop')));
}

test('voice: help, each answer, then stale', async ({ page, server }) => {
  await recordSpeech(page);
  await page.goto('/voice');
  await captureScreen(page, 'voice-help', page.getByText(t('voice.help.headline')));

  for (const [name, path] of Object.entries(ANSWER_PATHS)) await captureAnswer(page, name, path);

  await server.stop();
  await captureAnswer(page, 'voice-traffic-stale', '/voice/traffic');
});

test('voice: loading, then no data and no speech engine', async ({ page, server }) => {
  await page.addInitScript(() => {
    speechSynthesis.speak = (utterance) => utterance.onerror(new Event('error'));
  });
  server.child.kill('SIGSTOP');
  await page.goto('/voice/traffic');
  await captureScreen(page, 'voice-traffic-loading', page.getByText(t('voice.answer.loading')));

  await server.stop('SIGKILL');
  await captureScreen(page, 'voice-traffic-error', page.getByText(t('voice.speechFailed.title')));
});
