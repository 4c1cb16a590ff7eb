import { getMarketName } from '@calebasse/core';
import { useI18n } from '../../i18n/use-i18n';
import { useDictionary } from '../use-catalogue';
import { useSharedProfile } from '../use-household';
import { useProfile } from '../use-profile';

/** Until the household says where it shops, foods have the names of its first cuisine. */
export const useMarketCountry = (): string => {
  const [firstCuisine = ''] = useProfile().favourite_countries;
  return useSharedProfile().shopping_country ?? firstCuisine;
};

export const useFoodName = (): ((key: string) => string) => {
  const { localize } = useI18n();
  const dictionary = useDictionary();
  const country = useMarketCountry();
  return (key) => {
    const ingredient = dictionary?.ingredientsByKey.get(key);
    return ingredient ? localize(getMarketName(ingredient, country)) : '…';
  };
};
