import { selectionAsync } from 'expo-haptics';

import { IconButton } from '@/components/icon-button';

interface SoundButtonProps {
  isMuted: boolean;
  accessibilityLabel: string;
  onPress: () => void;
}

export function SoundButton({ isMuted, accessibilityLabel, onPress }: SoundButtonProps) {
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      variant={isMuted ? 'scrim' : 'filled'}
      accessibilityLabel={accessibilityLabel}
      onPress={handlePress}
    />
  );
}
