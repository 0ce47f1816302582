import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { Scene } from './Scene.web';
import type { Stack as PhoneStack } from './Stack';

interface LayerProps {
  name: string;
  isInFront: boolean;
  children: ReactNode;
}

/** A link opens above the first screen, which its reader may never go back to. */
function Layer({ name, isInFront, children }: LayerProps): ReactNode {
  const isPainted = useAfterFirstPaint();
  const [wasInFront, setWasInFront] = useState(isInFront);
  if (isInFront && !wasInFront) setWasInFront(true);
  if (name !== 'Tabs') return wasInFront && <Scene isInFront={isInFront}>{children}</Scene>;
  // Each tab hides itself, and hidden twice over would lose its layout.
  return (
    <View aria-hidden={!isInFront} style={StyleSheet.absoluteFill}>
      {(wasInFront || isPainted) && children}
    </View>
  );
}

/** The library's cards do not move in a browser, yet would load and set up their motion and gestures. */
function Pile(props: Parameters<typeof useNavigationBuilder>[1]): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <View style={StyleSheet.absoluteFill}>
      {state.routes.map(({ key, name }, index) => (
        <Layer key={key} name={name} isInFront={index === state.index}>
          {descriptors[key]?.render()}
        </Layer>
      ))}
    </View>,
  );
}

export const Stack: typeof PhoneStack = createNavigatorFactory(Pile)();
