title: {fr: Morogo et pap, en: Morogo with pap}
aliases: [thepe]
summary:
  fr: Amarante sauvage liée à la pomme de terre, mangée avec le pap ou le ting dans le Limpopo et le Nord-Ouest.
  en: Wild amaranth bound with potato, eaten with pap or ting in Limpopo and the North West.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
starch: {side: za-stywe-pap, dish: {fr: Morogo, en: Morogo}, alternatives: [za-ting, za-uphuthu]}
art: {vessel: enamel, plating: beside, base: ball white, sauce: leafy dark_green, toppings: [potato, tomato]}
ingredients:
  - 340 g maize_flour for_starch
  - 600 g amaranth_leaves
  - 1 potato
  - 2 tomato
  - 1 onion
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Cuisez l’amarante et la pomme de terre en dés 15 min dans un fond d’eau.
    en: Cook the amaranth leaves and diced potato in a little water for 15 min.
  - fr: Pendant ce temps, fouettez la farine de maïs dans deux fois son volume d’eau bouillante et laissez ce pap 25 min à couvert, sur feu doux.
    en: Meanwhile, whisk the maize flour into twice its volume of boiling water and leave this pap covered over low heat for 25 min.
    for_starch: true
  - fr: Faites frire l’oignon et les tomates 8 min dans l’huile.
    en: Fry the onion and tomatoes in the oil for 8 min.
  - fr: Ajoutez-les aux feuilles, salez et écrasez la pomme de terre pour lier.
    en: Add them to the leaves, season and crush the potato to bind.
