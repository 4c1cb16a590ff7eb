title: {fr: Foul à l’huile et au citron, en: Ful with oil and lime}
aliases: [ful bel zeit, فول بالزيت والليمون]
summary:
  fr: Des fèves achetées cuites, réchauffées et assaisonnées à la maison, le petit-déjeuner des jours de travail.
  en: Ready-cooked fava beans, heated and dressed at home, the breakfast of working days.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 2
freezes: true
goes_with: [eg-salata-baladi, eg-betengan-mekhalel]
starch: {side: eg-pain-baladi, dish: {fr: Foul à l’huile et au citron, en: Ful with oil and lime}, alternatives: [et-dabo]}
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: beans brown gold, toppings: [lime]}
ingredients:
  - 2 tin tinned_fava_beans
  - 3 tbsp vegetable_oil
  - 1.5 tsp cumin
  - 2 lime
  - 1 pinch chilli_powder optional
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Videz les fèves dans une petite casserole avec la moitié de leur jus et laissez-les frémir 5 min.
    en: Empty the fava beans into a small pan with half their liquid and let them simmer for 5 min.
  - fr: Écrasez-les à la fourchette avec le cumin et le jus des citrons verts, en laissant quelques grains entiers. Goûtez avant de saler.
    en: Fork them down with the cumin and lime juice, leaving a few whole. Taste before adding salt.
  - fr: Étalez dans une assiette creuse et arrosez d’huile, puis saupoudrez de piment.
    en: Spread in a shallow bowl and top with the oil and chilli powder.
  - fr: Mangez avec le pain pita.
    en: Scoop it up with the pitta.
    for_starch: true
