import { noop } from 'es-toolkit/function';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Does nothing on a device without a browser. */
export function openExternalUrl(url: string): void {
  const options = { toolbarColor: colors.surface, controlsColor: colors.primary };
  openBrowserAsync(url, options).catch(noop);
}

interface ExternalLinkProps {
  label: string;
  url: string;
  color?: ColorName;
}

export function ExternalLink({ label, url, color = 'primary' }: ExternalLinkProps): ReactElement {
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => openExternalUrl(url)}
      style={styles.link}
    >
      <Text variant="strong" color={color}>
        {label}
      </Text>
      <Icon name="open-in-new" size="sm" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
});
