import type { Recipe } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, size } from '@/lib/theme';
import { DishPicture } from '../dish-art/DishPicture';

/** The full-width picture, under the rounded top edge of the recipe's sheet. */
export const RecipeHero = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <DishPicture dish={recipe} detail="full" style={styles.picture} />
      <View style={styles.sheetEdge} />
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  hero: { width: '100%', maxWidth: size.contentWidth, alignSelf: 'center' },
  picture: { height: size.heroArt },
  sheetEdge: {
    height: radius.card,
    marginTop: -radius.card + size.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.bg,
  },
}));
