import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/ui';
import { createStylesHook } from '../../theme';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Opening Aftermark" style={useStyles().screen}>
      <Logo />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
