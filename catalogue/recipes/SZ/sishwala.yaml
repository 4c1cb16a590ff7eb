title: {fr: Sishwala aux haricots, en: Sishwala with beans}
summary:
  fr: Bouillie épaisse de maïs tournée dans les haricots, la base des repas swazis.
  en: Thick maize porridge stirred into sugar beans, the foundation of Swazi meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 2
advance:
  hours: 8
  fr: Triez les haricots rouges et mettez-les à tremper.
  en: Sort the kidney beans and put them to soak.
art: {vessel: clay, plating: beside, base: mash beige, sauce: chunky red, toppings: [beans brown]}
ingredients:
  - 230 g kidney_beans | ou haricots marbrés | or sugar beans
  - 220 g maize_flour
  - 3 tomato
  - 1 onion
  - 2 tbsp vegetable_oil
  - 1.7 l water
  - salt
steps:
  - fr: Égouttez les haricots, faites-les bouillir à gros bouillons 10 min dans l’eau, puis 1 h 10 à couvert.
    en: Drain the beans, boil them hard in the water for 10 min, then for 1 h 10 with the lid on.
  - fr: Salez et versez la farine de maïs dans les haricots et leur jus, en tournant jusqu’à ce que la cuillère résiste.
    en: Season and pour the maize flour into the beans and their liquor, stirring until the spoon meets resistance.
  - fr: Laissez étuver 25 min à feu très doux.
    en: Leave to steam over very low heat for 25 min.
  - fr: Pendant ce temps, faites une sauce avec l’oignon et les tomates hachés, 12 min dans l’huile, et servez-la à côté.
    en: Meanwhile, make a relish of the chopped onion and tomatoes, 12 min in the oil, and serve it on the side.
