import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BORDER_WIDTHS, createStylesHook, SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row, Toolbar } from './Layout';
import { Touchable } from './Touchable';

interface AppBarProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

interface PageTitleProps {
  overline: string;
  title: string;
  /** Makes the title a button with a chevron. */
  onPress?: () => void;
  trailing?: ReactNode;
}

/** The bar of a stack screen, with its back button. */
export function AppBar({ title, subtitle, trailing }: AppBarProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Toolbar gap="xs" style={styles.header}>
      <IconButton
        icon="chevron-back"
        label="Back"
        color="text"
        onPress={() => navigation.goBack()}
      />
      <Column isFlexible>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="mutedText" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Toolbar>
  );
}

/** The title of a tab screen, which scrolls with the content. */
export function PageTitle({ overline, title, onPress, trailing }: PageTitleProps): ReactNode {
  const content = (
    <Column>
      <AppText variant="overline" color="mutedText">
        {overline}
      </AppText>
      <Row gap="xs">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {onPress && <Icon name="chevron-down" size="sm" />}
      </Row>
    </Column>
  );
  return (
    <Toolbar>
      <Column isFlexible>
        {onPress ? (
          <Touchable aria-label={`${overline}: ${title}`} onPress={onPress}>
            {content}
          </Touchable>
        ) : (
          content
        )}
      </Column>
      {trailing}
    </Toolbar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    minHeight: SIZES.header,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderBottomWidth: BORDER_WIDTHS.thin,
    borderBottomColor: colors.border,
  },
}));
