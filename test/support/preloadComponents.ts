import {
  ActivityIndicator,
  Animated,
  FlatList,
  Image,
  Pressable,
  RefreshControl,
  ScrollView,
  StatusBar,
  TextInput,
} from 'react-native';

/**
 * React Native loads each export on first use. With a cold cache, transforming one can take longer
 * than a test's timeout, so call this before any test starts.
 */
export function preloadComponents() {
  return [
    ActivityIndicator,
    Animated.View,
    FlatList,
    Image,
    Pressable,
    RefreshControl,
    ScrollView,
    StatusBar,
    TextInput,
  ];
}
