title: {fr: Dinich wat, en: Dinich wat}
aliases: [yedinich wot]
summary:
  fr: Pommes de terre en sauce rouge piquante, le ragoût économique des fins de mois.
  en: Potatoes in a hot red sauce, the thrifty stew for the end of the month.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
starch: {side: et-injera-achetee, dish: {fr: Dinich wat, en: Dinich wat}, alternatives: [et-injera, et-dabo]}
art: {vessel: basket, plating: beside, base: flatbread, sauce: smooth red, toppings: [potato orange]}
ingredients:
  - 2 red_onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 1.5 tbsp berbere
  - 1 tbsp tomato_paste
  - 3 clove garlic | pilé | crushed
  - 600 g potato | en cubes | cubed
  - 450 ml water
  - 6 injera for_starch
  - salt
steps:
  - fr: Laissez roussir les oignons dans l’huile, 10 min à feu moyen.
    en: Let the onions turn russet in the oil, 10 min over medium heat.
  - fr: Ajoutez le berbéré, le concentré de tomate et l’ail, puis tournez-y les pommes de terre 3 min.
    en: Add the berbere, tomato purée and garlic, then toss the potatoes in it for 3 min.
  - fr: Versez l’eau, salez et faites mijoter 22 min, jusqu’à ce que les angles des cubes s’arrondissent.
    en: Cover with the water, season and simmer for 22 min, until the corners of the cubes wear away.
  - fr: Écrasez-en quelques-uns pour lier la sauce.
    en: Crush a few to thicken the sauce.
  - fr: Versez sur les injeras.
    en: Ladle onto the injera.
    for_starch: true
