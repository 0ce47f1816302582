// A browser makes room for its own keyboard, so the library and its animations stay out of this build.
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
