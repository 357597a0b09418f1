import { WATER_PATH_WIDTH } from '@saltchuck/domain';
import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

interface WaterClipProps {
  /** The area's `mapWaterPath`. Without one, `children` are drawn whole. */
  waterPath: string | undefined;
  mapWidth: number;
  children: ReactNode;
}

/** Clips `children` to an area's water and shoreline. */
export function WaterClip({ waterPath, mapWidth, children }: WaterClipProps): ReactNode {
  const clipId = useId();
  if (waterPath === undefined) return children;
  return (
    // The key discards the clip path that the native view cached for another `mapWidth`.
    <G key={mapWidth}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={waterPath} transform={`scale(${mapWidth / WATER_PATH_WIDTH})`} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </G>
  );
}
