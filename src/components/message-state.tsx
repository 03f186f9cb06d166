import { View } from 'react-native';

import { corners, createThemedStyles, spacing } from '@/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface MessageStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** The empty, error or permission state of a card or screen. */
export function MessageState({ icon, title, message, action }: MessageStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={26} color="textSecondary" />
      </View>
      <Text variant="label" isCentred>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" color="textSecondary" isCentred style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" shape="pill" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  icon: {
    ...corners.pill,
    marginBottom: spacing.sm,
    padding: 14,
    backgroundColor: colors.surfaceRaised,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md },
}));
