title: {fr: Boch, en: Bosh}
aliases: [boush, fattat ful, بوش, فتة فول]
summary:
  fr: Du pain déchiré dans le jus des fèves, enrichi de ce que l’on peut payer, la bassine commune des étudiants.
  en: Bread torn into fava bean broth and enriched with whatever one can afford, the students’ shared basin.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: crown, base: tubers tan, toppings: [egg, beans brown, cheese white, onion]}
ingredients:
  - 5 bread_roll | de la veille | day-old
  - 1 tin tinned_fava_beans
  - 350 ml water
  - 1 tsp cumin
  - 3 egg
  - 60 g feta
  - 1 onion | haché | chopped
  - 1 green_chilli optional | haché | chopped
  - 2 tbsp sesame_oil | non grillé | untoasted
steps:
  - fr: Mettez les œufs à durcir 10 min.
    en: Put the eggs on to hard-boil for 10 min.
  - fr: Pendant ce temps, chauffez les fèves, leur jus, l’eau et le cumin, en écrasant pour obtenir un bouillon épais.
    en: Meanwhile, heat the fava beans, their liquid, the water and cumin, mashing to make a thick broth.
  - fr: Déchiquetez les petits pains dans un grand bol, versez le bouillon et brassez jusqu’à ce que rien ne soit sec.
    en: Rip the bread rolls into a big bowl, pour on the broth and turn until nothing is dry.
  - fr: Ajoutez les œufs hachés, la feta, l’oignon, le piment et l’huile de sésame.
    en: Add the chopped eggs, feta, onion, chilli and sesame oil.
