title: {fr: Riz gras de Conakry, en: Conakry riz gras}
aliases: [riz au gras guinéen]
summary:
  fr: Riz rouge des cérémonies, garni de poulet et de légumes frits à part plutôt que bouillis.
  en: The red rice of ceremonies, topped with chicken and vegetables fried separately rather than boiled.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 105
festive: true
frequency: everyday
occasions: [ceremony, eid_fitr]
keeps: 1
goes_with: [gn-puree-de-piment, gn-djindjan]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [drumstick, aubergine, potato, cucumber]}
ingredients:
  - 1.2 kg chicken | en morceaux | in pieces
  - 100 ml vegetable_oil
  - 3 potato | en quartiers | in wedges
  - 1 aubergine | en tranches | sliced
  - 3 onion
  - 4 clove garlic
  - 1 green_pepper
  - 100 g tomato_paste
  - 2 bay_leaf
  - 1.6 l water
  - 650 g parboiled_rice
  - 1 cucumber optional
  - salt
steps:
  - fr: Dans l’huile, à feu moyen, faites frire les pommes de terre et l’aubergine 15 min, jusqu’à ce qu’elles soient tendres. Réservez-les et dorez le poulet 10 min.
    en: Fry the potatoes and aubergine in the oil over medium heat for 15 min, until tender. Set them aside and brown the chicken for 10 min.
  - fr: Mixez les oignons, l’ail et le poivron. Ajoutez-les au poulet avec le concentré de tomate et faites réduire 8 min.
    en: Blend the onions, garlic and green pepper. Add to the chicken with the tomato purée and reduce for 8 min.
  - fr: Versez l’eau, salez, ajoutez le laurier et cuisez 20 min. Retirez le poulet dès que son jus est clair.
    en: Pour in the water, season, add the bay leaves and cook for 20 min. Remove the chicken once its juices run clear.
  - fr: Versez le riz dans la sauce et cuisez-le 28 min, à couvert et à feu très doux, en posant dessus le poulet et les légumes vers la fin pour les réchauffer.
    en: Stir the rice into the sauce and cook for 28 min, covered, on very low heat, laying the chicken and vegetables on top towards the end to reheat.
  - fr: Dressez sur un plateau bordé de rondelles de concombre.
    en: Dish onto a tray edged with cucumber slices.
