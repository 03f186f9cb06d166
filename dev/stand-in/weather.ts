import { Router } from 'express';

export function createWeatherRouter(): Router {
  return Router();
}
