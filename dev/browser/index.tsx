/** The app's dev entry: the same screens in a browser, in a column as wide as a phone. */
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { YallaYam } from '../../shell/YallaYam';
import { WIDEST_PHONE, lift } from '../../theme';
import { browser } from './browser';
import './hiddenScreens.css';

// As on a phone, a tab that is out of sight is out of the keyboard's and the screen reader's way.
enableScreens();

const styles = StyleSheet.create({
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: WIDEST_PHONE,
    alignSelf: 'center',
    marginHorizontal: 'auto',
    overflow: 'hidden',
    height: '100%',
    boxShadow: lift.floating,
  },
});

function BrowserApp(): ReactNode {
  return (
    <View style={styles.phone}>
      <YallaYam device={browser} />
    </View>
  );
}

registerRootComponent(BrowserApp);
