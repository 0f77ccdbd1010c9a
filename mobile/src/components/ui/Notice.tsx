import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useTextScale';
import { useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  /** A text button under `action`. */
  secondaryAction?: ButtonProps;
  /** Content between the message and the actions. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  secondaryAction,
  children,
}: NoticeProps): ReactNode {
  const { solid, text, background } = useAppTheme().tones[tone];
  const isLargeText = useIsLargeText();
  return (
    <Card
      role={tone === 'error' ? 'alert' : undefined}
      stripeColor={solid}
      style={{ backgroundColor: background }}
    >
      <Row style={styles.content}>
        {icon && !isLargeText && <Icon name={icon} style={{ color: solid }} />}
        <Column gap="xs" isFlexible>
          {title ? (
            <AppText variant="overline" style={{ color: text }}>
              {title}
            </AppText>
          ) : null}
          <AppText>{message}</AppText>
        </Column>
      </Row>
      {children}
      {action && <Button variant="secondary" isCompact {...action} />}
      {secondaryAction && <Button variant="text" isCompact {...secondaryAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'flex-start' } });
