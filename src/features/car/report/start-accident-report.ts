import { randomUUID } from 'expo-crypto';

import {
  MAX_REPORT_POSITION_ERROR_M,
  sendAccidentReport,
} from '@/features/incidents/send-accident-report';
import { i18n } from '@/i18n';

import type { CarContext } from '../car-context';
import { findPosition, hasLocationPermission } from '../car-location';
import {
  buildConfirmationMessage,
  buildNoLocationMessage,
  buildOutcomeMessage,
  buildSendingMessage,
} from './report-messages';

const { t } = i18n;

/** Asks for confirmation, sends the report and shows its outcome. */
export async function startAccidentReport({
  backend,
  location,
  carScreen,
}: CarContext): Promise<void> {
  if (!(await hasLocationPermission(location))) {
    carScreen.showMessage(buildNoLocationMessage('denied', t));
    return;
  }

  // The car has moved on by the time of the confirmation, so the position is taken now.
  const pendingPosition = findPosition(location, MAX_REPORT_POSITION_ERROR_M);
  let isConfirmed = false;

  async function sendReport(): Promise<void> {
    if (isConfirmed) return;
    isConfirmed = true;
    carScreen.showMessage(buildSendingMessage(t));
    const position = await pendingPosition;
    carScreen.showMessage(
      position
        ? buildOutcomeMessage(await sendAccidentReport(backend, randomUUID(), position), t)
        : buildNoLocationMessage('unavailable', t),
    );
  }

  carScreen.showMessage(buildConfirmationMessage(() => void sendReport(), t));
}
