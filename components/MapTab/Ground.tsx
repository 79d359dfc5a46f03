import Svg, { Path, Rect } from 'react-native-svg';
import { dotsPath, gridPath, legsPath, outlinesPath } from '@/lib/domain/places/drawing';
import type { Point } from '@/lib/domain/places/viewport';
import { useCoastlines } from '@/lib/hooks/places/useCoastlines';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { SurfaceProps } from './surfaceProps';

interface Props extends Pick<SurfaceProps, 'layout' | 'size' | 'view'> {
  /** The scale bar's width, so that a square is that distance. */
  gridStep: number;
  showsRoute: boolean;
}

const GRID_FROM_SCALE = 20_000;
const BUSY_ROUTE = 40;
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Everything under the drawn map's pins: coasts from afar, a measuring grid close up, and the route. */
export function Ground({ layout: { pins, route }, size, view, gridStep, showsRoute }: Props) {
  const colors = useTheme();
  const coastlines = useCoastlines(view);
  const legs = route.flatMap((to, index): [Point, Point][] => {
    const from = route[index - 1];
    return from ? [[from, to]] : [];
  });
  const tethers = pins.flatMap((pin): [Point, Point][] => (pin.movedFrom ? [[pin.movedFrom, pin]] : []));
  const line = showsRoute ? legsPath(legs, view, size) : '';
  const isBusy = legs.length > BUSY_ROUTE;
  const water = colors.scheme === 'dark' ? colors.page : colors.accentTint;

  return (
    <Svg {...size} aria-hidden>
      <Rect {...size} fill={coastlines ? water : colors.raised} />
      {coastlines && (
        <Path
          d={outlinesPath(coastlines, view, size)}
          fill={colors.raised}
          stroke={colors.accentEdge}
          strokeLinejoin="round"
        />
      )}
      {view.scale > GRID_FROM_SCALE && (
        <>
          <Path d={gridPath(view, size, gridStep / 5)} stroke={colors.hairline} strokeWidth={0.35} />
          <Path d={gridPath(view, size, gridStep)} stroke={colors.hairline} strokeWidth={0.8} />
        </>
      )}
      {showsRoute && (
        <Path d={legsPath(tethers, view, size)} stroke={colors.underline} strokeDasharray="1 4" {...ROUND} />
      )}
      {!isBusy && <Path d={line} stroke={colors.accentTint} strokeWidth={11} {...ROUND} />}
      <Path testID="route" d={line} stroke={colors.accent} strokeWidth={isBusy ? 1 : 3} {...ROUND} />
      <Path
        d={dotsPath(
          pins.map((pin) => pin.movedFrom ?? pin),
          view,
          size,
        )}
        stroke={colors.accentText}
        strokeWidth={6}
        {...ROUND}
      />
    </Svg>
  );
}
