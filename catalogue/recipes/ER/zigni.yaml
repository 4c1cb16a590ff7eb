title: {fr: Zigni, en: Zigni}
aliases: [zighini, tsebhi siga]
summary:
  fr: Le ragoût national, du bœuf fondu dans beaucoup de tomate et de berbéré, servi à toutes les célébrations.
  en: The national stew, beef cooked soft in plenty of tomato and berbere, served at every celebration.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
festive: true
frequency: everyday
occasions: [ceremony, christmas, easter, eid_adha]
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Zigni, en: Zigni}, alternatives: [et-injera, et-dabo]}
art: {vessel: basket, plating: beside, base: flatbread, sauce: chunky red orange, toppings: [meat, tomato]}
ingredients:
  - 3 onion | hachés | chopped
  - 3 tbsp vegetable_oil
  - 2.5 tbsp berbere
  - 2 tbsp tomato_paste
  - 1 tin tinned_tomatoes
  - 650 g beef | en cubes | cubed
  - 250 ml water
  - 4 clove garlic | pilé | crushed
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites blondir les oignons dans l’huile 15 min, puis frire le berbéré et le concentré de tomate 3 min.
    en: Cook the onions in the oil for 15 min until golden, then fry the berbere and tomato purée for 3 min.
  - fr: Écrasez-y les tomates en conserve et laissez épaissir 20 min à feu doux.
    en: Crush in the tinned tomatoes and let them thicken over low heat for 20 min.
  - fr: Plongez le bœuf cru dans la sauce avec l’eau et du sel. Laissez cuire à couvert 1 h 15 à feu doux, jusqu’à ce qu’il cède sous le doigt.
    en: Sink the raw beef into the sauce with the water and salt. Cook, covered, for 1 h 15 over low heat, until it gives under a finger.
  - fr: Ajoutez l’ail et cuisez 5 min à découvert.
    en: Add the garlic and cook uncovered for 5 min.
  - fr: Versez sur les injeras étalées dans un plat commun.
    en: Pour onto the injera, spread on a shared dish.
    for_starch: true
