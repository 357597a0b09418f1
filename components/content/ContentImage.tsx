import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useContentImage } from '@/hooks/useContentImage';

interface ContentImageProps {
  imageUrl: string | undefined;
  /** Shown while the picture is not on the phone. */
  placeholderIcon: IconName;
  /** Omitted for a picture that only decorates the text beside it. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function ContentImage({
  imageUrl,
  placeholderIcon,
  label = '',
  contentFit = 'contain',
  style,
}: ContentImageProps): ReactElement {
  const image = useContentImage(imageUrl);
  return (
    <View aria-hidden={label === ''} style={[styles.frame, style]}>
      {image.status === 'saved' ? (
        <Image
          accessible
          accessibilityLabel={label}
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
