import { Router } from 'express';
import * as v from 'valibot';

const MAX_RECORDED_PUSHES = 1000;

const controlsSchema = v.object({
  /** The notification permission of the dev entry's push service. */
  permission: v.picklist(['undetermined', 'granted', 'denied']),
  /** `unregistered` reports every token as dead. */
  gateway: v.picklist(['normal', 'fail', 'unregistered']),
});

const notificationSchema = v.object({
  notif_id: v.optional(v.string()),
  platform: v.picklist([1, 2]),
  tokens: v.pipe(v.array(v.string()), v.nonEmpty(), v.maxLength(500)),
  title: v.string(),
  message: v.string(),
  data: v.object({ body: v.object({ url: v.string() }) }),
});

const requestSchema = v.object({
  notifications: v.pipe(v.array(notificationSchema), v.nonEmpty(), v.maxLength(100)),
});

export type PushControls = v.InferOutput<typeof controlsSchema>;

export interface RecordedPush {
  token: string;
  title: string;
  message: string;
  url: string;
  receivedAt: string;
  isDelivered: boolean;
}

/** Accepts gorush requests and records one push per token. */
export function createPushGatewayRouter(): Router {
  const controls: PushControls = { permission: 'undetermined', gateway: 'normal' };
  let pushes: RecordedPush[] = [];
  const router = Router();

  router.post('/api/push', (request, response) => {
    if (controls.gateway === 'fail') return void response.sendStatus(503);
    const { notifications } = v.parse(requestSchema, request.body);
    const receivedAt = new Date().toISOString();
    const logs = [];
    for (const { notif_id, tokens, title, message, data } of notifications) {
      for (const token of tokens) {
        if (controls.gateway === 'unregistered') {
          logs.push({ notif_id, token, error: 'Unregistered' });
        } else {
          pushes.push({
            token,
            title,
            message,
            url: data.body.url,
            receivedAt,
            isDelivered: false,
          });
        }
      }
    }
    pushes = pushes.slice(-MAX_RECORDED_PUSHES);
    const counts = notifications.flatMap(({ tokens }) => tokens).length;
    response.json({ success: 'ok', counts, logs });
  });

  router.get('/controls/pushes', (_request, response) => {
    response.json(pushes);
  });

  router.post('/controls/pushes/:token/deliveries', (request, response) => {
    const undelivered = pushes.filter(
      ({ token, isDelivered }) => token === request.params.token && !isDelivered,
    );
    for (const push of undelivered) push.isDelivered = true;
    response.json(undelivered);
  });

  router.get('/controls/push', (_request, response) => {
    response.json(controls);
  });

  router.put('/controls/push', (request, response) => {
    Object.assign(controls, v.parse(v.partial(controlsSchema), request.body));
    response.sendStatus(204);
  });

  router.post('/controls/push/prompt', (_request, response) => {
    if (controls.permission === 'undetermined') controls.permission = 'granted';
    response.json(controls);
  });

  return router;
}
