import { useFocusEffect, useIsFocused } from 'expo-router';
import * as Speech from 'expo-speech';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';

import { getLanguage } from '@/i18n';
import { SECOND_MS } from '@/lib/time';

const IOS_VOICE_LANGUAGES = { tr: 'tr-TR', en: 'en-GB' };
/** An Android speech engine that has shut down reports no error. */
const START_TIMEOUT_MS = 10 * SECOND_MS;

type SpeechStatus = 'speaking' | 'finished' | 'failed';

/** Returns the function that stops the speech. */
function speakText(text: string, onEnd: (status: SpeechStatus) => void): () => void {
  const language = getLanguage();
  const startTimer = setTimeout(() => onEnd('failed'), START_TIMEOUT_MS);
  Speech.speak(text, {
    // Android reads the whole tag as a language code, so it must have no region.
    language: Platform.OS === 'ios' ? IOS_VOICE_LANGUAGES[language] : language,
    // The system's own audio session speaks with the silent switch on.
    useApplicationAudioSession: false,
    onStart: () => clearTimeout(startTimer),
    onDone: () => onEnd('finished'),
    onStopped: () => onEnd('finished'),
    onError: () => onEnd('failed'),
  });
  return () => {
    clearTimeout(startTimer);
    void Speech.stop();
  };
}

/** Speaks `text` once, while the screen has focus. It does not resume when the focus returns. */
export function useSpeech(text: string) {
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<SpeechStatus>(isFocused ? 'speaking' : 'finished');

  useFocusEffect(
    useCallback(() => {
      if (status !== 'speaking') return;
      const endSpeech = (endStatus: SpeechStatus) =>
        setStatus((currentStatus) => (currentStatus === 'speaking' ? endStatus : currentStatus));
      const stopSpeaking = speakText(text, endSpeech);
      return () => {
        stopSpeaking();
        endSpeech('finished');
      };
    }, [text, status]),
  );

  return { status, stopSpeech: () => setStatus('finished') };
}
