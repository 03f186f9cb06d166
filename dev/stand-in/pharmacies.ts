import { Router } from 'express';

export function createPharmacyRouter(): Router {
  return Router();
}
