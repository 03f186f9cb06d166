import { Router } from 'express';

export function createFlightRouter(): Router {
  return Router();
}
