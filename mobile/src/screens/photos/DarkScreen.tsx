import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, Column, IconButton, Toolbar } from '../../components/ui';
import { DARK_THEME, SIZES, SPACING, AppThemeContext } from '../../theme';

interface DarkScreenProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the camera and the viewer, which are dark in both themes. */
export function DarkScreen({
  title,
  subtitle,
  trailing,
  onClose,
  children,
}: DarkScreenProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <AppThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <SafeAreaView style={styles.screen}>
        <Toolbar style={styles.header}>
          <IconButton icon="close" label="Close" color="white" onPress={onClose} />
          <Column isFlexible>
            <AppText role="heading" variant="heading" color="white" isCentered>
              {title}
            </AppText>
            <AppText aria-live="polite" variant="caption" color="mutedText" isCentered>
              {subtitle}
            </AppText>
          </Column>
          <Column style={styles.trailing}>{trailing}</Column>
        </Toolbar>
        {children}
      </SafeAreaView>
    </AppThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.colors.black },
  header: { padding: SPACING.sm },
  trailing: { width: SIZES.touchTarget },
});
