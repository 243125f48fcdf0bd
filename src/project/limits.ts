import type { NumberRange } from '@/src/utils/numberRange';

// Forms clamp to these limits; import and sync reject what is outside them.

export const CHANNEL_RANGE: NumberRange = { min: 1, max: 16 };
export const DATA_BYTE_RANGE: NumberRange = { min: 0, max: 127 };
export const VELOCITY_RANGE: NumberRange = { min: 1, max: 127 };
export const TEMPO_RANGE: NumberRange = { min: 20, max: 300 };
export const DELAY_MS_RANGE: NumberRange = { min: 0, max: 5000 };
export const GRID_COLS_RANGE: NumberRange = { min: 4, max: 12 };
export const GRID_ROWS_RANGE: NumberRange = { min: 3, max: 8 };

// Lengths count code points.
export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_CUE_TITLE_LENGTH = 120;
export const MAX_SCENE_NUMBER_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_CONTROL_LABEL_LENGTH = 24;

export const MAX_CUE_COUNT = 2000;
export const MAX_CONTROL_COUNT = 20_000;
export const MAX_DELAYED_SEND_COUNT = 7;

export const MAX_PROJECT_FILE_BYTES = 64 * 1024 * 1024;
export const MAX_SPREADSHEET_BYTES = 5 * 1024 * 1024;
