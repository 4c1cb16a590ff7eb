title: {fr: Misir wat, en: Misir wat}
aliases: [mesir wot, yemisir wot]
summary:
  fr: Lentilles corail fondues dans une sauce au berbéré, au menu des mercredis et vendredis sans viande.
  en: Red lentils melted into a berbere sauce, eaten on meatless Wednesdays and Fridays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
goes_with: [et-senig-karia, et-dinich-selata]
starch: {side: et-injera-achetee, dish: {fr: Misir wat, en: Misir wat}, alternatives: [et-injera, et-dabo]}
art: {vessel: plate, plating: beside, base: flatbread, sauce: minced rust red, toppings: [chilli green]}
ingredients:
  - 2 red_onion | hachés | chopped
  - 3 tbsp vegetable_oil
  - 2 tbsp berbere
  - 4 clove garlic | pilé | crushed
  - 10 g ginger | râpé | grated
  - 200 g red_lentils
  - 700 ml water
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites suer les oignons à sec 4 min à feu moyen, en remuant. Versez l’huile et cuisez encore 8 min, jusqu’à ce qu’ils soient dorés et fondants.
    en: Stir the onions in a dry pan over medium heat for 4 min. Pour in the oil and cook for 8 min more, until golden and very soft.
  - fr: Ajoutez le berbéré, l’ail, le gingembre et un trait d’eau ; remuez 5 min, la pâte doit foncer sans brûler.
    en: Add the berbere, garlic, ginger and a dash of water; stir for 5 min so the paste darkens without burning.
  - fr: Rincez les lentilles corail, enrobez-les d’épices et versez la moitié de l’eau.
    en: Rinse the red lentils, coat them in the spices and pour in half the water.
  - fr: Laissez mijoter 25 min en ajoutant le reste de l’eau peu à peu, jusqu’à ce qu’elles se défassent. Salez.
    en: Simmer for 25 min, adding the remaining water little by little, until they collapse. Season with salt.
  - fr: Dressez en tas sur les injeras.
    en: Mound on the injera.
    for_starch: true
