import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { shareViewAsImage } from '@/platform/shareImage';
import { showNotice } from '@/store/notice';

import { SHARE_CARD_WIDTH, ShareCard, type ShareCardContent } from './ShareCard';

/** Mounts the card off screen on press, and captures it once it has been laid out. */
export function ShareButton({ card }: { card: ShareCardContent }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cardRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard(): Promise<void> {
    if (!cardRef.current) return;
    await shareViewAsImage(cardRef.current).catch(() => dispatch(showNotice('shareFailed')));
    setIsSharing(false);
  }

  return (
    <>
      <IconButton
        icon="share"
        label={t('share.action')}
        disabled={isSharing}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && (
        <View
          ref={cardRef}
          aria-hidden
          collapsable={false}
          onLayout={shareCard}
          style={styles.offscreen}
        >
          <ShareCard {...card} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offscreen: {
    position: 'absolute',
    top: 0,
    left: -10 * SHARE_CARD_WIDTH,
    width: SHARE_CARD_WIDTH,
  },
});
