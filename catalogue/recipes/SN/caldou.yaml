title: {fr: Caldou, en: Caldou}
aliases: [kaldou, kaldu]
summary:
  fr: Poisson poché dans un bouillon citronné de Casamance, déjeuner léger servi avec une purée d’oseille.
  en: Fish poached in a lemony Casamance broth, a light lunch served with sorrel purée.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
goes_with: [sn-sauce-kaani, sn-bissap]
starch: {side: sn-riz-blanc, dish: {fr: Caldou, en: Caldou}, alternatives: [gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear yellow, toppings: [fish, okra, tomato, lime]}
ingredients:
  - 900 g tilapia | écaillé, vidé, coupé en deux | scaled, gutted and halved
  - 2 lemon
  - 2 clove garlic | écrasé | crushed
  - 1 tbsp palm_oil
  - 2 onion | en rondelles | in rings
  - 2 tomato | en quartiers | quartered
  - 1 carrot | en rondelles | sliced
  - 1 scotch_bonnet optional
  - 120 g okra
  - 120 g sorrel_leaves
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Frottez le tilapia d’ail, de sel et de la moitié du jus des citrons.
    en: Rub the tilapia with the garlic, salt and half the lemon juice.
  - fr: Faites suer les oignons 4 min dans l’huile de palme sans les colorer. Ajoutez les tomates, la carotte, le piment entier et de l’eau à hauteur ; laissez bouillir 12 min.
    en: Sweat the onions in the palm oil for 4 min without colouring. Add the tomatoes, carrot, whole Scotch bonnet and water to cover; boil for 12 min.
  - fr: Posez le poisson dans le bouillon et pochez-le 15 min à couvert, à feu doux. Finissez avec le reste de citron.
    en: Lay the fish in the broth, cover and poach on low heat for 15 min. Finish with the remaining lemon.
  - fr: Pendant ce temps, faites bouillir à part les gombos et l’oseille 10 min, égouttez-les et battez-les avec du sel. Cette purée verte se sert à côté du poisson.
    en: Meanwhile, boil the okra and sorrel separately for 10 min, drain and beat with salt. This green purée is served beside the fish.
  - fr: Pendant ce temps, cuisez le riz 18 min à petit feu, couvert, dans une fois et demie son volume d’eau salée. Arrosez-le de bouillon dans le plat.
    en: Meanwhile, cook the rice under a lid on low heat for 18 min in one and a half times its volume of salted water. Moisten it with broth in the dish.
    for_starch: true
