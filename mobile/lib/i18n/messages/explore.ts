import { defineMessages } from './define-messages';

export const exploreMessages = defineMessages({
  fr: {
    explore: {
      title: 'Explorer',
      recipeCount_one: '{{count}} recette',
      recipeCount_other: '{{count}} recettes',
      search: 'Plat, ingrédient ou pays',
      clearSearch: 'Effacer la recherche',
      browseBy: 'Parcourir',
      tabs: {
        popular: 'Populaires',
        country: 'Pays',
        dish_type: 'Types de plat',
      },
      noMatch: 'Aucune recette ne correspond',
      clearFilters: 'Effacer les filtres',
      partialIndex: 'Une partie des recettes attend le retour du réseau.',
      noViewsTitle: 'Pas encore de classement',
      noViewsHint: 'Les recettes les plus consultées apparaîtront ici.',
    },
    favourites: {
      title: 'Favoris',
      emptyTitle: 'Touchez le cœur d’une recette',
      emptyHint: 'Vos favoris restent lisibles sans réseau et reviennent plus souvent au menu.',
      browse: 'Explorer les recettes',
      retired_one: '{{count}} favori n’est plus disponible.',
      retired_other: '{{count}} favoris ne sont plus disponibles.',
      tabs: {
        saved: 'Coups de cœur',
        family: 'Mes recettes',
      },
    },
  },
  en: {
    explore: {
      title: 'Explore',
      recipeCount_one: '{{count}} recipe',
      recipeCount_other: '{{count}} recipes',
      search: 'Dish, ingredient or country',
      clearSearch: 'Clear the search',
      browseBy: 'Browse',
      tabs: {
        popular: 'Popular',
        country: 'Countries',
        dish_type: 'Dish types',
      },
      noMatch: 'No recipes match',
      clearFilters: 'Clear filters',
      partialIndex: 'Some recipes are waiting for the signal to come back.',
      noViewsTitle: 'No ranking yet',
      noViewsHint: 'The most viewed recipes will appear here.',
    },
    favourites: {
      title: 'Favourites',
      emptyTitle: 'Tap the heart on any recipe',
      emptyHint: 'Your favourites open without a signal and come up more often in your menu.',
      browse: 'Explore recipes',
      retired_one: '{{count}} favourite is no longer available.',
      retired_other: '{{count}} favourites are no longer available.',
      tabs: {
        saved: 'Saved',
        family: 'My recipes',
      },
    },
  },
});
