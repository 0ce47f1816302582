import type { TextStyle } from 'react-native';

/** In a narrow block an ellipsis costs two letters. On a phone `ellipsizeMode="clip"` is enough. */
export const CLIPPED: TextStyle = {};
