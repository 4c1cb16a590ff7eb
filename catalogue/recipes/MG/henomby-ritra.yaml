title: {fr: Hen’omby ritra, en: Hen’omby ritra}
aliases: [henomby ritra]
summary:
  fr: Zébu cuit jusqu’à évaporation, puis confit dans son jus, l’ordinaire des bons hotely.
  en: Zebu cooked until the water has gone, then glazed in its own juices, the staple of good roadside hotelys.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 160
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Hen’omby ritra, en: Hen’omby ritra}, alternatives: [mg-vary-mena, mg-vary-sosoa]}
art: {vessel: calabash, plating: beside, base: rice, sauce: onion dark_brown, toppings: [meat]}
ingredients:
  - 750 g beef | persillé, en gros morceaux | marbled, in large pieces
  - 2 onion
  - 1 tomato
  - 4 clove garlic
  - 20 g ginger
  - 1 tbsp vegetable_oil
  - 360 g rice for_starch
  - salt
steps:
  - fr: Serrez le bœuf dans une cocotte, salez, mouillez à hauteur et cuisez 2 h à feu doux, couvercle posé.
    en: Pack the beef into a casserole, season, add water to its level and cook over low heat for 2 h with the lid on.
  - fr: Découvrez, ajoutez l’huile, puis les oignons, la tomate, l’ail et le gingembre hachés.
    en: Uncover and add the oil, then the chopped onions, tomato, garlic and ginger.
  - fr: Laissez réduire 25 min en retournant les morceaux, jusqu’à ce qu’ils soient laqués d’un jus brun.
    en: Let it cook dry for 25 min, turning the pieces, until they are lacquered with brown juices.
  - fr: Pendant ce temps, couvrez le riz d’une phalange d’eau et cuisez-le 20 min à couvert. Servez avec les sucs grattés au fond de la cocotte.
    en: Meanwhile, cover the rice with a knuckle’s depth of water and cook it covered for 20 min. Serve with the scrapings from the casserole.
    for_starch: true
