import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useContentImage } from '@/hooks/useContentImage';

interface ContentImageProps {
  imageUrl: string | undefined;
  /** Shown while the picture is not on the phone. */
  placeholderIcon: IconName;
  contentFit?: ImageContentFit;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it carries the accessible label. */
export function ContentImage({
  imageUrl,
  placeholderIcon,
  contentFit = 'contain',
  style,
}: ContentImageProps): ReactElement {
  const image = useContentImage(imageUrl);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {image.status === 'saved' ? (
        <Image
          accessibilityLabel=""
          source={{ uri: image.uri }}
          recyclingKey={image.uri}
          cachePolicy="memory"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholderIcon} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
