title: {fr: Sandwich à l’avocat, en: Avocado sandwich}
summary:
  fr: Avocat, tomate et oignon en vinaigrette dans une baguette, comme sur les tables dressées le matin au bord du goudron.
  en: Dressed avocado, tomato and onion in a baguette, as sold from roadside tables in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
same_as: ci-pain-avocat
art: {vessel: plate, plating: pile, toppings: [sandwich, avocado, tomato]}
ingredients:
  - 2 avocado
  - 1 tomato
  - 0.5 onion
  - 2 tsp vinegar
  - 2 tsp vegetable_oil
  - 300 g baguette
  - salt
steps:
  - fr: Hachez l’oignon et la tomate et assaisonnez-les avec le vinaigre, l’huile et du sel.
    en: Chop the onion and tomato and dress them with the vinegar, oil and salt.
  - fr: Ajoutez la chair des avocats en morceaux et remuez juste assez pour la défaire.
    en: Add the avocado flesh in pieces and stir just enough to break it down.
  - fr: Coupez la baguette en parts, creusez-les d’un coup de couteau et remplissez-les.
    en: Cut the baguette into portions, slit each one and fill it.
