title: {fr: Kisamvu, en: Kisamvu}
aliases: [kisamvu cha nazi]
summary:
  fr: Feuilles de manioc pilées à l’ail et finies au coco, un plat de tous les jours de la côte au Sud.
  en: Cassava leaves pounded with garlic and finished in coconut, an everyday dish from the coast to the south.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Kisamvu, en: Kisamvu}, alternatives: [ke-ugali, tz-wali-wa-nazi]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy dark_green cream, toppings: [chilli]}
ingredients:
  - 500 g cassava_leaves
  - 3 clove garlic
  - 1.2 l water
  - 1 onion | haché | chopped
  - 1 carrot | râpée | grated
  - 1 tbsp vegetable_oil
  - 250 ml coconut_milk
  - 280 g rice for_starch
  - salt
steps:
  - fr: Pilez les feuilles de manioc avec l’ail, en une pâte fine.
    en: Pound the cassava leaves with the garlic to a fine paste.
  - fr: Faites-les bouillir dans l’eau 50 min, à découvert, jusqu’à ce qu’elles virent au kaki et que le liquide ait presque disparu.
    en: Boil them in the water, uncovered, for 50 min, until they turn khaki and the liquid has almost gone.
  - fr: Faites revenir l’oignon et la carotte dans l’huile, ajoutez les feuilles, le lait de coco et du sel, et laissez mijoter 18 min.
    en: Fry the onion and carrot in the oil, add the leaves, coconut milk and salt, and simmer for 18 min.
  - fr: Pendant ce temps, étuvez le riz 17 min dans le double de son volume d’eau salée, et servez-le coiffé des feuilles.
    en: Meanwhile, steam the rice for 17 min in double its volume of salted water, and serve it topped with the leaves.
    for_starch: true
