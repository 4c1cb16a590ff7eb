title: {fr: Caril de cabrito, en: Caril de cabrito}
aliases: [cabrito de Tete, guisado de cabrito]
summary:
  fr: Chevreau frotté d’ail et de citron et longuement mijoté, la fierté de Tete, avec la xima.
  en: Kid rubbed with garlic and lemon and slowly stewed, the pride of Tete, with xima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 125
festive: true
frequency: regional
occasions: [ceremony, eid_adha, christmas]
keeps: 3
freezes: true
starch: {side: mz-xima, dish: {fr: Caril de cabrito, en: Caril de cabrito}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: smooth rust orange, toppings: [meat, pepper]}
ingredients:
  - 900 g goat | en morceaux | in pieces
  - 5 clove garlic | pilé | crushed
  - 1 lemon
  - 2 tsp paprika
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 4 tomato | concassées | chopped
  - 1 green_pepper | en dés | diced
  - 500 ml water
  - 2 bird_chilli optional
  - 1.1 l water for_starch | pour la xima | for the xima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Massez la viande de chèvre avec l’ail, le jus du citron, le paprika et du sel, et laissez-la 20 min.
    en: Massage the goat with the garlic, lemon juice, paprika and salt, and leave it for 20 min.
  - fr: Saisissez-la 10 min dans l’huile, puis ajoutez les oignons, les tomates et le poivron.
    en: Sear it in the oil for 10 min, then add the onions, tomatoes and green pepper.
  - fr: Ajoutez l’eau et les piments entiers, couvrez et laissez 1 h 20 à feu doux, jusqu’à ce que les os se dénudent.
    en: Add the water and whole chillies, cover and leave on low heat for 1 h 20, until the bones come bare.
  - fr: Pendant ce temps, cuisez en bouillie l’eau et le tiers de la farine de maïs, 12 min, puis battez-y le reste 8 min et moulez la xima dans un bol.
    en: Meanwhile, cook the water and a third of the maize flour to a gruel, 12 min, then beat in the rest for 8 min and mould the xima in a bowl.
    for_starch: true
