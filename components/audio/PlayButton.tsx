import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { type Sound, useIsPlaying, usePlayback } from '@/providers/PlaybackProvider';

interface PlayIconButtonProps {
  sound: Sound;
  /** Names the sound in the accessible label. */
  soundName: string;
  size?: number;
}

export function PlayIconButton({ sound, soundName, size }: PlayIconButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playSound } = usePlayback();
  const isPlaying = useIsPlaying(sound);
  return (
    <IconButton
      icon={isPlaying ? 'speaker' : 'play'}
      variant={isPlaying ? 'primary' : 'secondary'}
      label={t(isPlaying ? 'audio.playingItem' : 'audio.playItem', { text: soundName })}
      size={size}
      onPress={() => playSound(sound)}
    />
  );
}

export function PlayButton({ sound }: { sound: Sound }): ReactNode {
  const { t } = useTranslation();
  const { playSound } = usePlayback();
  const isPlaying = useIsPlaying(sound);
  return (
    <Button
      icon={isPlaying ? 'speaker' : 'play'}
      label={t(isPlaying ? 'audio.playing' : 'audio.play')}
      onPress={() => playSound(sound)}
    />
  );
}
