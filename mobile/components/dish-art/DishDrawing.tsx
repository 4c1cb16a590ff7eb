import { Fragment, memo, type ReactElement, useId } from 'react';
import Svg, { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Picture } from './drawing/draw-dish';
import { GRADIENT_INNER_OFFSET, type PicturePath } from './drawing/serialise';

const renderPath = (
  { data, paint, opacity, strokeWidth }: PicturePath,
  id: string,
): ReactElement => {
  if (typeof paint !== 'string') {
    return (
      <Fragment key={id}>
        <Defs>
          <RadialGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            cx={paint.x}
            cy={paint.y}
            fx={paint.x}
            fy={paint.y}
            r={paint.radius}
          >
            <Stop offset={GRADIENT_INNER_OFFSET} stopColor={paint.innerColour} />
            <Stop offset={1} stopColor={paint.outerColour} />
          </RadialGradient>
        </Defs>
        <Path d={data} fill={`url(#${id})`} />
      </Fragment>
    );
  }
  // `fillOpacity` and `strokeOpacity` avoid the offscreen layer that `opacity` can allocate.
  if (strokeWidth === 0) return <Path key={id} d={data} fill={paint} fillOpacity={opacity} />;
  return (
    <Path
      key={id}
      d={data}
      fill="none"
      stroke={paint}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
};

const DishDrawingView = ({ picture }: { picture: Picture }): ReactElement => {
  // Gradient ids are global on the web, where one dish can be mounted on two screens at once.
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <Svg width="100%" height="100%" viewBox={picture.viewBox}>
      {picture.tablePaths.map((path, index) => renderPath(path, `${idPrefix}-table-${index}`))}
      <G transform={`scale(${picture.foodScale})`}>
        {picture.foodPaths.map((path, index) => renderPath(path, `${idPrefix}-food-${index}`))}
      </G>
    </Svg>
  );
};

export const DishDrawing = memo(DishDrawingView);
