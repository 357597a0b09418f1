import { Fragment, useId, type ReactElement } from 'react';
import { Defs, G, Path, Pattern } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { LAYER_STYLES, type MapLayer } from './mapLayers';

/** Draws `paths`, each of which is SVG path data, in the style of `layer`. */
export function LayerShapes({ layer, paths }: { layer: MapLayer; paths: string[] }): ReactElement {
  const patternId = useId();
  const { color, fillColor = color, fillOpacity, hasOutline, pattern } = LAYER_STYLES[layer];
  return (
    <G fillRule="evenodd">
      {pattern && (
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={pattern.size}
            height={pattern.size}
          >
            <Path
              d={pattern.path}
              stroke={colors[color]}
              strokeWidth={pattern.strokeWidth}
              strokeOpacity={pattern.opacity}
              strokeLinecap="round"
            />
          </Pattern>
        </Defs>
      )}
      {paths.map((path, index) => (
        <Fragment key={index}>
          <Path
            d={path}
            fill={colors[fillColor]}
            fillOpacity={fillOpacity}
            stroke={hasOutline ? colors[color] : 'none'}
            strokeWidth={0.8}
            strokeLinejoin="round"
          />
          {pattern && <Path d={path} fill={`url(#${patternId})`} />}
        </Fragment>
      ))}
    </G>
  );
}
