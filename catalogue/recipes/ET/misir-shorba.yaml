title: {fr: Misir shorba, en: Misir shorba}
aliases: [yemisir shorba]
summary:
  fr: Soupe de lentilles, de légumes et de vermicelles, pour les soirées froides des hauts plateaux.
  en: A soup of lentils, vegetables and vermicelli for cold highland evenings.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
occasions: [iftar]
keeps: 3
starch: {side: et-dabo, dish: {fr: Misir shorba, en: Misir shorba}, alternatives: [et-injera-achetee]}
art: {vessel: bowl, plating: pool, sauce: beans gold, toppings: [carrot, potato, bread_slice]}
ingredients:
  - 1 leek | émincé | sliced
  - 2 carrot | en dés | diced
  - 2 tbsp vegetable_oil
  - 10 g ginger | râpé | grated
  - 150 g lentils
  - 1 potato | en dés | diced
  - 1.5 l water
  - 40 g vermicelli
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Faites fondre le poireau et les carottes dans l’huile avec le gingembre, 5 min à feu moyen.
    en: Soften the leek and carrots in the oil with the ginger, 5 min over medium heat.
  - fr: Ajoutez les lentilles, la pomme de terre et l’eau, et laissez bouillir doucement 28 min.
    en: Add the lentils, potato and water, and boil gently for 28 min.
  - fr: Salez, brisez les vermicelles au-dessus de la marmite et comptez encore 4 min.
    en: Season, break the vermicelli into the pot and allow 4 min more.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
