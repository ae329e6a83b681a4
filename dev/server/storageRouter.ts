import {Router} from 'express';

export function createStorageRouter(): Router {
  return Router();
}
