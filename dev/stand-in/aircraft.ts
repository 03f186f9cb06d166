import { Router } from 'express';

export function createAircraftRouter(): Router {
  return Router();
}
