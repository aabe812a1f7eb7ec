export const RESPONSE_AREA_TEXT = {
  pad: 'Tap area',
  formatProgress: (trialNumber: number, trialCount: number) => `${trialNumber} of ${trialCount}`,
};
