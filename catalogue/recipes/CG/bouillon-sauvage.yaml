title: {fr: Bouillon sauvage, en: Bouillon sauvage}
aliases: [bouillon de poisson fumé]
summary:
  fr: Poisson fumé et légumes simplement bouillis ensemble, sans friture, pour un dîner léger à Brazzaville.
  en: Smoked fish and vegetables simply boiled together, with no frying, for a light dinner in Brazzaville.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: bowl, plating: pool, sauce: clear rust, toppings: [smoked_fish, okra, aubergine cream, cassava]}
ingredients:
  - 350 g smoked_catfish
  - 4 african_aubergine
  - 8 okra
  - 2 tomato
  - 1 onion
  - 50 g sorrel_leaves
  - 1 scotch_bonnet
  - 1 l water | bouillante | boiling
  - 4 cassava_stick
  - salt
steps:
  - fr: Rincez le silure fumé, cassez-le en gros morceaux et mettez-le dans l’eau bouillante avec les aubergines en quartiers, l’oignon, les tomates et le piment entiers. Cuisez 14 min.
    en: Rinse the smoked catfish, break it into large pieces and put it in the boiling water with the quartered aubergines, the onion and the whole tomatoes and Scotch bonnet. Cook for 14 min.
  - fr: Repêchez les tomates et l’oignon, écrasez-les et remettez-les dans le bouillon.
    en: Lift out the tomatoes and onion, crush them and return them to the broth.
  - fr: Ajoutez les gombos coupés en deux et l’oseille, salez et laissez bouillir 8 min.
    en: Add the halved okra and the sorrel, season and boil for 8 min.
  - fr: Versez dans des bols sur des rondelles de bâton de manioc.
    en: Pour into bowls over rounds of cassava stick.
