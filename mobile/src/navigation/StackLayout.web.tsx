import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackLayoutProps } from './layoutProps';
import { Scene } from './Scene.web';

/** The navigator's own cards do not move in a browser, yet each still sets up its motion and gestures. */
export function StackLayout({ state, descriptors }: StackLayoutProps): ReactNode {
  return state.routes.map(({ key, name }, index) => {
    const [screen, isInFront] = [descriptors[key]?.render(), index === state.index];
    // Each tab hides itself, and hidden twice over would lose its layout.
    return name === 'Tabs' ? (
      <View key={key} aria-hidden={!isInFront} style={StyleSheet.absoluteFill}>
        {screen}
      </View>
    ) : (
      <Scene key={key} isInFront={isInFront}>
        {screen}
      </Scene>
    );
  });
}
