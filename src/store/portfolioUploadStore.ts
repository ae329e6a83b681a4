import {create} from 'zustand';
import type {LocalImage} from '../services/device';

/** A chosen photo that is not a portfolio item yet. */
export interface PortfolioUpload {
  /** Becomes the item's id, so that a retry cannot add the photo twice. */
  id: string;
  userId: string | null;
  image: LocalImage;
  /** Set once the file is stored, so that a retry does not send it again. */
  imageKey: string | null;
  progress: number;
  error: Error | null;
}

/** In memory only. It outlives the screen, because uploads continue after the user leaves it. */
export const usePortfolioUploadStore = create(() => ({uploads: [] as PortfolioUpload[]}));

export function addPortfolioUpload(upload: PortfolioUpload): void {
  usePortfolioUploadStore.setState(({uploads}) => ({uploads: [...uploads, upload]}));
}

export function updatePortfolioUpload(id: string, fields: Partial<PortfolioUpload>): void {
  usePortfolioUploadStore.setState(({uploads}) => ({
    uploads: uploads.map(upload => (upload.id === id ? {...upload, ...fields} : upload)),
  }));
}

export function removePortfolioUpload(id: string): void {
  usePortfolioUploadStore.setState(({uploads}) => ({
    uploads: uploads.filter(upload => upload.id !== id),
  }));
}
