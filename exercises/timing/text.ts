export const RESPONSE_AREA_TEXT = {
  pad: 'Tap here',
  formatProgress: (trialNumber: number, trialCount: number) => `${trialNumber} of ${trialCount}`,
};
