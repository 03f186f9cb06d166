import path from 'node:path';

import express, { Router } from 'express';
import * as v from 'valibot';

import { buildLivePlaylist } from './playlist';
import { CAMERA_MODES, CAMERA_SCENARIOS, type CameraScenario } from './scenario';

const CLIP_DIRECTORY = path.join(__dirname, 'clips');
const POSTER_DIRECTORY = path.join(__dirname, '../../../assets/images');

const controlSchema = v.object({ mode: v.picklist(CAMERA_MODES) });

function buildItem({ id, mode }: CameraScenario, origin: string) {
  const baseUrl = `${origin}/cameras/${id}`;
  const pageUrl = `${baseUrl}/page`;
  if (mode === 'page-only') return { id, pageUrl };
  const thumbnailUrl = mode === 'no-thumbnail' ? null : `${baseUrl}/thumbnail.webp`;
  return { id, pageUrl, thumbnailUrl, streamUrl: `${baseUrl}/live.m3u8` };
}

function createMediaRouter(camera: CameraScenario): Router {
  const startedAt = Date.now();
  const router = Router();

  router.get('/page', (_request, response) => {
    response.send(`<h1>${camera.id}</h1><video src="live.m3u8" autoplay controls muted></video>`);
  });

  router.use((_request, response, next) => {
    if (camera.mode === 'offline') response.sendStatus(503);
    else next();
  });

  router.get('/live.m3u8', (_request, response) => {
    response
      .type('application/vnd.apple.mpegurl')
      .set('Cache-Control', 'no-store')
      .send(buildLivePlaylist(camera.clip, Date.now() - startedAt));
  });

  router.get('/thumbnail.webp', (_request, response) => {
    response.sendFile(`poster-${camera.clip}.webp`, { root: POSTER_DIRECTORY });
  });

  return router.use(express.static(CLIP_DIRECTORY));
}

export function createCameraRouter(): Router {
  const cameras = structuredClone(CAMERA_SCENARIOS);
  const router = Router();

  router.get('/feeds/camera', (request, response) => {
    response.json(cameras.map((camera) => buildItem(camera, `http://${request.host}`)));
  });

  for (const camera of cameras) router.use(`/cameras/${camera.id}`, createMediaRouter(camera));

  router.get('/controls/cameras', (_request, response) => {
    response.json(Object.fromEntries(cameras.map(({ id, mode }) => [id, mode])));
  });

  router.put('/controls/cameras/:id', (request, response, next) => {
    const camera = cameras.find(({ id }) => id === request.params.id);
    if (!camera) return next();
    camera.mode = v.parse(controlSchema, request.body).mode;
    response.sendStatus(204);
  });

  return router;
}
