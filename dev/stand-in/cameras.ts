import { Router } from 'express';

export function createCameraRouter(): Router {
  return Router();
}
