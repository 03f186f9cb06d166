import { Router } from 'express';

export function createPushGatewayRouter(): Router {
  return Router();
}
