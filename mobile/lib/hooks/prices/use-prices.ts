import {
  type CountryPrices,
  createPriceList,
  formatMoney,
  type PriceList,
  roundEstimate,
} from '@calebasse/core';
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useI18n } from '../../i18n/use-i18n';
import { useListRecord } from '../shopping/use-shopping-list';
import { useAccount } from '../use-account';
import { useSharedProfile } from '../use-household';
import { useProfile } from '../use-profile';

/** The stored prices of one country, downloaded again when the manifest names a newer version. */
export const useCountryPrices = (country: string | null): CountryPrices | undefined => {
  const { api, catalogue } = useAccount();
  const version = useStore(
    catalogue.store,
    ({ priceVersions }) => priceVersions?.[country ?? ''] ?? 0,
  );
  const { data, refetch } = useQuery({
    queryKey: ['prices', country],
    queryFn: () => api.fetchPrices(country ?? ''),
    enabled: country !== null,
  });
  const isOutdated = data !== undefined && data.version < version;
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);
  return data?.groups;
};

export interface Prices {
  country: string;
  list: PriceList;
  /** False where only the household's own prices are known. */
  isComplete: boolean;
  formatPrice: (amount: number) => string;
  formatEstimate: (amount: number) => string;
}

export const PricesContext = createContext<Prices | null>(null);

/** `null` for a cook who wants no prices. */
export const usePrices = (): Prices | null => use(PricesContext);

export const usePricesState = (): Prices | null => {
  const { locale } = useI18n();
  const { shopping_country } = useSharedProfile();
  const country = useProfile().hides_prices ? null : shopping_country;
  const countryPrices = useCountryPrices(country);
  const record = useListRecord(null);
  return useMemo(() => {
    if (!country) return null;
    return {
      country,
      list: createPriceList(country, countryPrices ?? [], record),
      isComplete: Boolean(countryPrices?.length),
      formatPrice: (amount) => formatMoney(amount, country, locale),
      formatEstimate: (amount) => `≈\u00a0${formatMoney(roundEstimate(amount), country, locale)}`,
    };
  }, [country, countryPrices, record, locale]);
};
