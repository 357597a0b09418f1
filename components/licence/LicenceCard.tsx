import type { Licence } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { HolderDetails } from './HolderDetails';
import { LicenceViewer, type LicencePart } from './LicenceViewer';
import { RefreshRow } from './RefreshRow';
import { StampPanel } from './StampPanel';
import { StatusBand } from './StatusBand';

interface LicenceCardProps {
  licence: Licence;
  onRefresh: () => void;
}

export function LicenceCard({ licence, onRefresh }: LicenceCardProps): ReactElement {
  const [enlargedPart, setEnlargedPart] = useState<LicencePart>();
  return (
    <View style={styles.card}>
      <StatusBand licence={licence} />
      <HolderDetails licence={licence} onEnlargeCode={() => setEnlargedPart('code')} />
      <StampPanel licence={licence} onEnlarge={() => setEnlargedPart('stamp')} />
      <RefreshRow licence={licence} onRefresh={onRefresh} />
      {enlargedPart && (
        <LicenceViewer
          licence={licence}
          part={enlargedPart}
          onClose={() => setEnlargedPart(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden', backgroundColor: colors.licenceBackground },
});
