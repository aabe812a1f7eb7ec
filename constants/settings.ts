import type { AppSettings } from '@/types/records';

export const DEFAULT_SETTINGS: AppSettings = {
  disclaimerAcceptedAt: null,
  activePersonId: null,
  textSize: 'normal',
  appearance: 'system',
  seasons: null,
  lastExportAt: null,
};
