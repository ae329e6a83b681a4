import {Router} from 'express';

export function createSmsRouter(): Router {
  return Router();
}
