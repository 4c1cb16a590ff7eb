title: {fr: Tilapia frais au bouillon, en: Boiled fresh bream}
aliases: [fresh bream, isabi]
summary:
  fr: Tilapia poché sous des tomates et des oignons, sans friture, comme dans les camps de pêcheurs du Bangweulu.
  en: Tilapia poached under tomatoes and onions, with no frying, as in the fishing camps of Lake Bangweulu.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Tilapia frais au bouillon, en: Boiled fresh bream}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: clay, plating: beside, base: ball, sauce: clear orange, toppings: [fish, tomato]}
ingredients:
  - 1.1 kg tilapia | écaillés et vidés | scaled and gutted
  - 2 onion | en rondelles | sliced
  - 4 tomato | en rondelles | sliced
  - 1 tbsp vegetable_oil
  - 350 ml water
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Coupez les tilapias en deux et salez-les. Posez-les sur la moitié des oignons, qui les empêchent d’attacher.
    en: Cut the tilapia in half and salt them. Rest them on half the onions, which stop them sticking.
  - fr: Recouvrez des tomates et du reste des oignons, ajoutez l’huile et l’eau, et laissez frémir 15 min à couvert.
    en: Cover with the tomatoes and remaining onions, add the oil and water, and simmer with the lid on for 15 min.
  - fr: Pendant ce temps, mêlez le tiers de la farine de maïs à l’eau, faites bouillir 10 min et incorporez le reste jusqu’à ce que le nshima résiste à la spatule.
    en: Meanwhile, blend a third of the maize flour with the water, boil for 10 min and work in the rest until the nshima resists the stick.
    for_starch: true
  - fr: Découvrez le poisson et cuisez-le 8 min de plus en l’arrosant, sans le retourner, jusqu’à ce que les tomates aient fondu dans le jus.
    en: Uncover the fish and cook for 8 min more, basting but never turning it, until the tomatoes have melted into the liquid.
