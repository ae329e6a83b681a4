import {Router} from 'express';

export function createSampleImageRouter(): Router {
  return Router();
}
