title: {fr: Riz jollof nigérian, en: Nigerian jollof rice}
aliases: [party jollof, jollof]
summary:
  fr: Riz étuvé au poivron et à la tomate, au léger goût de fumée, sans lequel il n’y a pas de fête à Lagos.
  en: Faintly smoky pepper and tomato rice with chicken, without which there is no party in Lagos.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 100
festive: true
frequency: everyday
occasions: [christmas, easter, eid_fitr, eid_adha, ceremony]
keeps: 1
freezes: true
goes_with: [ng-dodo, ng-moi-moi, ng-nigerian-salad, ng-zobo]
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [drumstick, tomato, onion]}
ingredients:
  - 550 g parboiled_rice | rincé | rinsed
  - 1.2 kg chicken | en morceaux | in pieces
  - 3 red_pepper
  - 4 tomato
  - 1 scotch_bonnet optional
  - 2 onion | émincés | sliced
  - 70 g tomato_paste
  - 6 tbsp vegetable_oil
  - 2 tsp curry_powder
  - 2 tsp thyme
  - 2 bay_leaf
  - 2 stock_cube
  - salt
steps:
  - fr: Pochez le poulet 25 min dans de l’eau à hauteur avec les cubes, le thym et la moitié des oignons. Gardez le bouillon.
    en: Poach the chicken for 25 min in water to cover with the stock cubes, thyme and half the onions. Keep the broth.
  - fr: Mixez les poivrons, les tomates et le piment. Faites revenir le reste des oignons et le concentré de tomate 5 min dans l’huile.
    en: Blend the red peppers, tomatoes and Scotch bonnet. Fry the remaining onions and the tomato purée in the oil for 5 min.
  - fr: Versez la purée, ajoutez le curry et le laurier et laissez réduire 15 min à feu moyen, jusqu’à ce que l’huile remonte.
    en: Pour in the purée, add the curry powder and bay leaves and reduce over medium heat for 15 min, until the oil rises.
  - fr: Mêlez-y le riz, salez et mouillez de bouillon juste à hauteur. Fermez avec du papier d’aluminium et le couvercle, puis cuisez 30 min à feu doux.
    en: Stir in the rice, season and add broth just to its level. Seal with foil and the lid, then cook over low heat for 30 min.
  - fr: Pendant ce temps, dorez le poulet 20 min au four préchauffé à 220 °C ; son jus doit être clair.
    en: Meanwhile, brown the chicken in a preheated oven at 220 °C for 20 min; its juices must run clear.
  - fr: Montez le feu 3 min sous le riz pour que le fond accroche et le parfume, puis laissez reposer 5 min à couvert avant de servir avec le poulet.
    en: Turn up the heat under the rice for 3 min so the bottom catches and scents it, then rest it covered for 5 min before serving with the chicken.
