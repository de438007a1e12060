export const selectPreferences = state => state.preferences;

export const selectChosenLanguage = state => state.preferences.language;

export const selectIsCameraEnabled = state =>
  state.preferences.scanMode !== 'wedge';

export const selectIsWedgeEnabled = state =>
  state.preferences.scanMode !== 'camera';
