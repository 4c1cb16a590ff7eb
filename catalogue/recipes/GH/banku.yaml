title: {fr: Banku, en: Banku}
summary:
  fr: Boule acidulée de maïs et de manioc fermentés, pour la sauce gombo, les soupes et le poisson grillé.
  en: A tangy ball of fermented maize and cassava, for okro stew, soups and grilled fish.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 2
freezes: true
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 500 g fermented_maize_dough
  - 250 g cassava_dough
  - 700 ml water
  - 0.5 tsp salt
steps:
  - fr: Défaites la pâte de maïs et la pâte de manioc à la main dans les trois quarts de l’eau, avec le sel. Ôtez les fibres.
    en: Break up the maize dough and cassava dough by hand in three quarters of the water, with the salt. Remove any fibres.
  - fr: "Remuez 10 min sur feu moyen : quand la masse prend, tirez-la avec force contre la paroi."
    en: "Stir over medium heat for 10 min: once it sets, drag it hard against the side of the pot."
  - fr: Ajoutez le reste de l’eau, couvrez 10 min à feu doux, puis travaillez encore 5 min. Arrondissez chaque portion dans un bol humide.
    en: Add the remaining water, cover for 10 min on low heat, then work it for 5 min more. Round off each portion in a damp bowl.
