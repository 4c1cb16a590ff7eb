title: {fr: Tambi za sukari, en: Tambi za sukari}
aliases: [tambi]
summary:
  fr: Vermicelles dorés et sucrés, servis au petit-déjeuner de l’Aïd comme les matins ordinaires.
  en: Toasted sweet vermicelli, served for breakfast at Eid and on ordinary mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, eid_fitr]
keeps: 2
goes_with: [tz-chai-ya-mchaichai]
art: {vessel: plate, plating: crown, base: noodles gold, toppings: [raisin]}
ingredients:
  - 240 g vermicelli
  - 2 tbsp vegetable_oil
  - 450 ml water
  - 55 g sugar
  - 0.5 tsp cardamom | moulue | ground
  - 2 tbsp raisins optional
steps:
  - fr: Brisez les vermicelles dans l’huile chaude et remuez 4 min, jusqu’à ce que la plupart soient roux.
    en: Break the vermicelli into the hot oil and stir for 4 min, until most strands are russet.
  - fr: Versez l’eau en vous écartant, ajoutez la cardamome et les raisins secs, et cuisez 5 min.
    en: Stand back and pour in the water, add the cardamom and raisins, and cook for 5 min.
  - fr: Quand ils sont souples, ajoutez le sucre et laissez cuire à couvert 5 min à feu très doux. Démêlez à la fourchette.
    en: Once they are supple, add the sugar and cover over very low heat for 5 min. Tease apart with a fork.
