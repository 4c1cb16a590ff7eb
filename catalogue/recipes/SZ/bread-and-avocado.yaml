title: {fr: Pain à l’avocat et thé, en: "Bread, avocado and tea"}
summary:
  fr: En saison, l’avocat de la cour remplace la margarine sur le pain du matin.
  en: In season, avocado from the yard replaces margarine on the morning bread.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
same_as: ci-pain-avocat
art: {vessel: plate, plating: pile, toppings: [bread_slice, avocado]}
ingredients:
  - 2 avocado | mûrs | ripe
  - 10 slice sliced_bread | bis | brown
  - 4 sachet black_tea
  - 2 tbsp sugar
  - 1 l water
  - salt
steps:
  - fr: Préparez une théière avec le thé, le sucre et l’eau bouillante, et laissez-la reposer 4 min.
    en: Make a pot with the tea, sugar and boiling water, and let it stand for 4 min.
  - fr: Videz les avocats à la cuillère directement sur le pain de mie, aplatissez la chair et salez.
    en: Spoon the avocados straight onto the bread, flatten the flesh and add salt.
