import type { CountryCode, DishArt } from '@calebasse/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, spacing } from '@/lib/theme';
import { DishPicture } from '../dish-art/DishPicture';

interface MosaicDish {
  id: string;
  country: CountryCode;
  art: DishArt;
  image_url: null;
}

const createDish = (id: string, country: CountryCode, art: DishArt): MosaicDish => ({
  id,
  country,
  art,
  image_url: null,
});

// The catalogue needs a sign-in, so Welcome describes its own pictures.
const TOP_ROW = [
  createDish('alloco', 'CI', {
    vessel: 'enamel',
    plating: 'pile',
    sauce: { kind: 'smooth', colour: 'red' },
    toppings: [{ kind: 'plantain' }, { kind: 'onion' }],
  }),
  createDish('thieboudienne', 'SN', {
    vessel: 'enamel',
    plating: 'crown',
    base: { kind: 'rice', colour: 'rust' },
    toppings: [{ kind: 'fish' }, { kind: 'roots' }, { kind: 'cabbage' }, { kind: 'aubergine' }],
  }),
  createDish('bissap', 'ML', {
    vessel: 'glass',
    plating: 'pool',
    sauce: { kind: 'clear', colour: 'crimson' },
    toppings: [{ kind: 'ice' }, { kind: 'lime' }, { kind: 'mint' }],
  }),
];
const BOTTOM_ROW = [
  createDish('tajine', 'MA', {
    vessel: 'tagine',
    plating: 'pool',
    sauce: { kind: 'smooth', colour: 'gold' },
    toppings: [{ kind: 'drumstick' }, { kind: 'olive' }],
    finish: 'herbs',
  }),
  createDish('mafe', 'SN', {
    vessel: 'clay',
    plating: 'beside',
    base: { kind: 'rice' },
    sauce: { kind: 'smooth', colour: 'caramel', oil: 'rust' },
    toppings: [{ kind: 'meat' }, { kind: 'pumpkin' }, { kind: 'chilli' }],
  }),
  createDish('ndole', 'CM', {
    vessel: 'plate',
    plating: 'beside',
    sauce: { kind: 'leafy', colour: 'green' },
    toppings: [{ kind: 'prawn' }, { kind: 'plantain' }],
  }),
];

export const DishMosaic = (): ReactElement => (
  <View style={styles.mosaic}>
    <View style={[styles.row, styles.topRow]}>
      {TOP_ROW.map((dish, index) => (
        <DishPicture
          key={dish.id}
          dish={dish}
          detail="full"
          style={[styles.tile, index !== 1 && styles.sideTile]}
        />
      ))}
    </View>
    <View style={styles.row}>
      {BOTTOM_ROW.map((dish) => (
        <DishPicture key={dish.id} dish={dish} detail="full" style={styles.tile} />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  mosaic: {
    flex: 1,
    minHeight: size.cardArt,
    maxHeight: size.formWidth,
    gap: spacing.sm,
    overflow: 'hidden',
  },
  row: {
    flex: 5,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  topRow: { flex: 7 },
  tile: { height: '100%', aspectRatio: 1, borderRadius: radius.sheet },
  sideTile: { height: '84%' },
});
