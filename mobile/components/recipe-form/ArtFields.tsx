import {
  ART_BASES,
  ART_COLOURS,
  ART_FINISHES,
  ART_PLATINGS,
  ART_SAUCES,
  ART_TOPPINGS,
  ART_VESSELS,
  type ArtColour,
  type DishArt,
} from '@calebasse/core';
import { RECIPE_LIMITS } from '@calebasse/core/ingredient-lines';
import chunk from 'lodash/chunk';
import pickBy from 'lodash/pickBy';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useFormText } from '@/lib/i18n/use-form-text';
import { ErrorText } from '../ui/ErrorText';
import { ArtElementField } from './ArtElementField';
import { Columns } from './Columns';
import type { FieldProps } from './field-props';
import { SelectField } from './SelectField';

const DEFAULT_SAUCE_COLOUR: ArtColour = 'rust';

export const ArtFields = ({ value: art, onChange, errors }: FieldProps<DishArt>): ReactElement => {
  const t = useFormText();
  const { sauce, toppings } = art;
  // One empty field follows the toppings, until the limit.
  const toppingIndexes = range(Math.min(toppings.length + 1, RECIPE_LIMITS.toppingCount));

  // A cleared part loses its key, because a callable would send `undefined` as `null`.
  const changeArt = (changes: Partial<DishArt>): void =>
    onChange(pickBy({ ...art, ...changes }) as DishArt);

  const changeTopping = (index: number, topping: DishArt['toppings'][number] | undefined): void =>
    changeArt({
      toppings: [
        ...toppings.slice(0, index),
        ...(topping ? [topping] : []),
        ...toppings.slice(index + 1),
      ],
    });

  return (
    <>
      <ErrorText message={errors.art} />
      <Columns>
        <Columns isCompact>
          <SelectField
            label={t('picture.vessel')}
            options={ART_VESSELS}
            getLabel={(vessel) => t(`art.vessels.${vessel}`)}
            value={art.vessel}
            onChange={(vessel) => changeArt({ vessel })}
          />
          <SelectField
            label={t('picture.plating')}
            options={ART_PLATINGS}
            getLabel={(plating) => t(`art.platings.${plating}`)}
            value={art.plating}
            onChange={(plating) => changeArt({ plating })}
          />
        </Columns>
        <ArtElementField
          label={t('picture.base')}
          kinds={ART_BASES}
          getLabel={(kind) => t(`art.bases.${kind}`)}
          value={art.base}
          onChange={(base) => changeArt({ base })}
        />
      </Columns>
      <Columns>
        <ArtElementField
          label={t('picture.sauce')}
          kinds={ART_SAUCES}
          getLabel={(kind) => t(`art.sauces.${kind}`)}
          value={sauce}
          onChange={(element) =>
            changeArt({ sauce: element && { colour: DEFAULT_SAUCE_COLOUR, ...element } })
          }
        />
        <Columns isCompact>
          {sauce && (
            <SelectField
              label={t('picture.oil')}
              options={ART_COLOURS}
              getLabel={(colour) => t(`art.colours.${colour}`)}
              value={sauce.oil}
              onChange={(oil) => changeArt({ sauce: { ...sauce, oil } })}
              emptyOption={{
                label: t('picture.none'),
                onSelect: () => changeArt({ sauce: { kind: sauce.kind, colour: sauce.colour } }),
              }}
            />
          )}
          <SelectField
            label={t('picture.finish')}
            options={ART_FINISHES}
            getLabel={(finish) => t(`art.finishes.${finish}`)}
            value={art.finish}
            onChange={(finish) => changeArt({ finish })}
            emptyOption={{
              label: t('picture.none'),
              onSelect: () => changeArt({ finish: undefined }),
            }}
          />
        </Columns>
      </Columns>
      {chunk(toppingIndexes, 2).map((indexes) => (
        <Columns key={indexes[0]}>
          {indexes.map((index) => (
            <ArtElementField
              key={index}
              label={t('picture.topping', { number: index + 1 })}
              kinds={ART_TOPPINGS}
              getLabel={(kind) => t(`art.toppings.${kind}`)}
              value={toppings[index]}
              onChange={(topping) => changeTopping(index, topping)}
            />
          ))}
        </Columns>
      ))}
    </>
  );
};
