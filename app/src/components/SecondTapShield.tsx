import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Briefly covers buttons that have just appeared under a finger, which may be tapping twice. */
export default function SecondTapShield() {
  const [isUp, setUp] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
