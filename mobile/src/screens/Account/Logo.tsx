import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const LOGO: number = require('../../../assets/splash.png');

export function Logo(): ReactElement {
  return <Image source={LOGO} accessibilityLabel="Classbook" style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 104, height: 104 },
});
