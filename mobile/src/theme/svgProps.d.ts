import 'react-native-svg';

// Phosphor's per-icon paths are source files, which pass this prop for the web.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
