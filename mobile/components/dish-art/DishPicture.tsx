import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { DishDrawing } from './DishDrawing';
import type { DrawableDish } from './drawing/draw-dish';
import type { Detail } from './drawing/layers';
import { getPicture } from './picture-cache';

type DishPictureProps = {
  dish: DrawableDish & { image_url: string | null };
  /** `thumb` is for boxes up to 170 points wide. */
  detail: Detail;
  /** Must give the picture its size, at an aspect ratio from 3:4 to 2:1. */
  style?: StyleProp<ViewStyle>;
};

const PHOTO_FADE_MS = 150;

const DishPictureView = ({ dish, detail, style }: DishPictureProps): ReactElement => {
  const picture = getPicture(dish, detail);
  return (
    <View aria-hidden style={[styles.frame, style, { backgroundColor: picture.clothColour }]}>
      <View style={StyleSheet.absoluteFill}>
        <DishDrawing picture={picture} />
      </View>
      {dish.image_url ? (
        <Image
          source={dish.image_url}
          recyclingKey={dish.id}
          alt=""
          contentFit="cover"
          transition={PHOTO_FADE_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

/** A dish's photo over its drawing, which shows while the photo is missing, loading or offline. */
export const DishPicture = memo(DishPictureView);

const styles = StyleSheet.create({
  // Without `pointerEvents`, every touch would be hit-tested against each SVG path.
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
