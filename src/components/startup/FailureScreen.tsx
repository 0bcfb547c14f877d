import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { BackgroundGlow } from '../screen/BackgroundGlow';
import { StateMessage } from '../StateMessage';

interface FailureScreenProps {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Replaces the whole app. It depends on neither the router nor the database. */
export function FailureScreen(props: FailureScreenProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={styles.screen}>
      <BackgroundGlow />
      <StateMessage icon="alert-triangle" color="expense" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.screenBackground },
});
