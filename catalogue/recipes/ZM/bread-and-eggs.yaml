title: {fr: Tartines aux œufs durs et thé, en: Boiled egg sandwiches and tea}
aliases: [bread and eggs]
summary:
  fr: Œuf dur écrasé entre deux tranches de pain, avec le thé, à table ou dans le cartable.
  en: Boiled egg mashed between two slices of bread, with tea, at the table or in the school bag.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 18
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [sandwich, egg]}
ingredients:
  - 4 egg
  - 30 g margarine
  - 8 slice sliced_bread
  - 1 tomato optional | en fines tranches | thinly sliced
  - 1 l water
  - 3 tsp black_tea
  - 2 tbsp sugar
  - salt
steps:
  - fr: Faites bouillir les œufs 10 min, écalez-les et écrasez-les encore chauds avec la margarine et du sel.
    en: Boil the eggs for 10 min, shell them and mash while still hot with the margarine and salt.
  - fr: Pendant ce temps, versez l’eau bouillante sur le thé noir et ajoutez le sucre.
    en: Meanwhile, pour the boiling water onto the black tea and add the sugar.
  - fr: Garnissez le pain de mie d’œuf et de tomate, refermez et servez avec le thé.
    en: Fill the sliced bread with the egg and tomato, close and serve with the tea.
