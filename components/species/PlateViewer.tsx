import type { KeyMark, Species } from '@saltchuck/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { SPECIES_IMAGE_ASPECT_RATIO } from '@/components/content/SpeciesImage';
import { ScreenFrame } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ZoomView, type ZoomContent, type ZoomViewHandle } from '@/components/ui/ZoomView';
import { colors, radii, spacing } from '@/constants/theme';
import { playHaptic } from '@/services/device/haptics';

import { KeyMarkList } from './KeyMarkList';
import { PlateImage } from './PlateImage';
import { PlatePins } from './PlatePins';
import { SpeciesHeader } from './SpeciesHeader';

const MARK_SCALE = 2.6;
const MAX_SCALE = 4;
const PIN_FADE_SCALE_RANGE = [1, 1.4];
const FOCUS_RING_SIZE = 88;

interface MarkOverlayProps extends ZoomContent {
  marks: KeyMark[];
  selectedMark: KeyMark | undefined;
}

/** Replaces the pins with one ring around `selectedMark` as the scale increases. */
function MarkOverlay({ marks, selectedMark, size, scale }: MarkOverlayProps): ReactElement {
  const pinOpacity = useDerivedValue(() =>
    interpolate(scale.get(), PIN_FADE_SCALE_RANGE, [1, 0], 'clamp'),
  );
  const pinStyle = useAnimatedStyle(() => ({ opacity: pinOpacity.get() }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 1 - pinOpacity.get(),
    transform: [{ scale: 1 / scale.get() }],
  }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, pinStyle]}>
        <PlatePins marks={marks} size={size} />
      </Animated.View>
      {selectedMark && (
        <Animated.View
          style={[
            styles.ring,
            { left: selectedMark.x * size.width, top: selectedMark.y * size.height },
            ringStyle,
          ]}
        />
      )}
    </>
  );
}

interface PlateViewerProps {
  species: Species;
  initialMarkIndex: number | undefined;
}

export function PlateViewer({ species, initialMarkIndex }: PlateViewerProps): ReactElement {
  const { t } = useTranslation();
  const zoomRef = useRef<ZoomViewHandle>(null);
  const [selectedIndex, setSelectedIndex] = useState(initialMarkIndex);
  const marks = species.keyMarks;
  const selectedMark = selectedIndex === undefined ? undefined : marks[selectedIndex];

  function toggleMark(markIndex: number): void {
    const mark = marks[markIndex];
    const isDeselecting = markIndex === selectedIndex;
    playHaptic('selection');
    setSelectedIndex(isDeselecting ? undefined : markIndex);
    if (mark) zoomRef.current?.centerOn(mark, isDeselecting ? 1 : MARK_SCALE);
  }

  return (
    <ScreenFrame header={<SpeciesHeader hasCloseButton species={species} />}>
      <ZoomView
        ref={zoomRef}
        aspectRatio={SPECIES_IMAGE_ASPECT_RATIO}
        initialFocus={selectedMark}
        initialScale={selectedMark ? MARK_SCALE : 1}
        maxScale={MAX_SCALE}
      >
        {(content) => (
          <PlateImage species={species}>
            <MarkOverlay {...content} marks={marks} selectedMark={selectedMark} />
          </PlateImage>
        )}
      </ZoomView>
      <ScrollView style={styles.marks} contentContainerStyle={styles.marksContent}>
        <Section title={t('species.keyMarks')} detail={t('species.plate.hint')}>
          <KeyMarkList marks={marks} selectedIndex={selectedIndex} onSelect={toggleMark} />
        </Section>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    margin: -FOCUS_RING_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  marks: { flexGrow: 0, maxHeight: '48%' },
  marksContent: { padding: spacing.lg, paddingTop: spacing.xs },
});
