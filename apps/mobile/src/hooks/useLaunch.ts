/** Starts the app, and says when its fonts and records are ready to show. */

import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { fontFamily } from '../constants/theme';
import { loadAndCatchUp, startApp } from '../store/lifecycle';
import { useRecordStore, type RecordState } from '../store/recordStore';

const FONTS = {
  [fontFamily.regular]: Nunito_400Regular,
  [fontFamily.semibold]: Nunito_600SemiBold,
  [fontFamily.bold]: Nunito_700Bold,
  ...MaterialCommunityIcons.font,
};

export function useLaunch(): { phase: RecordState['phase']; retry: () => void } {
  const [hasFonts, fontError] = useFonts(FONTS);
  const phase = useRecordStore((state) => state.phase);
  useEffect(startApp, []);
  // A morning in the system's font is better than none.
  return { phase: hasFonts || fontError ? phase : 'loading', retry: loadAndCatchUp };
}
