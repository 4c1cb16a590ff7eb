title: {fr: Foul bel kemoun, en: Foul bel kemoun}
aliases: [chtitha foul, fèves fraîches au cumin, فول بالكمون]
summary:
  fr: Jeunes fèves en sauce courte à l’ail et au cumin, un dîner de printemps sans façon.
  en: Young broad beans in a thick garlic and cumin sauce, an unfussy spring supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-lben]
starch: {side: ma-pain-rond, dish: {fr: Foul bel kemoun, en: Foul bel kemoun}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: clay, plating: beside, base: loaf, sauce: beans green orange, toppings: [lime yellow], finish: spice}
ingredients:
  - 800 g fresh_broad_beans | écossées | podded
  - 5 clove garlic | pilées | crushed
  - 1 tbsp cumin
  - 2 tsp paprika
  - 4 tbsp olive_oil
  - 300 ml water
  - 0.5 lemon
  - 280 g round_bread for_starch
  - salt
steps:
  - fr: Parfumez l’huile 1 min avec l’ail et le paprika, sans les laisser foncer.
    en: Flavour the oil with the garlic and paprika for 1 min, without letting them darken.
  - fr: Ajoutez les fèves, l’eau et du sel, et faites bouillir 15 min à couvert.
    en: Add the broad beans, water and salt, and boil with the lid on for 15 min.
  - fr: Quand leur peau se ride, ajoutez le cumin et laissez le jus se concentrer 5 min.
    en: When their skins wrinkle, add the cumin and let the juices concentrate for 5 min.
  - fr: Hors du feu, arrosez d’un filet de citron.
    en: Off the heat, add a squeeze of lemon.
  - fr: Coupez le pain et ramassez les fèves avec.
    en: Cut the bread and scoop up the beans with it.
    for_starch: true
