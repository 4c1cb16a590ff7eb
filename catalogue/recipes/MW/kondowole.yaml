title: {fr: Kondowole et usipa, en: Kondowole with usipa}
aliases: [kondowole, usipa]
summary:
  fr: Pâte de manioc très élastique et sardines du lac, le repas des pêcheurs de Nkhata Bay.
  en: Very stretchy cassava dough with lake sardines, the meal of Nkhata Bay’s fishermen.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: regional
keeps: 2
freezes: true
starch: {side: mw-kondowole-nature, dish: {fr: Usipa en sauce, en: Stewed usipa}, alternatives: [mw-nsima]}
art: {vessel: enamel, plating: beside, base: ball beige, sauce: clear red, toppings: [small_fish]}
ingredients:
  - 150 g dried_small_fish
  - 4 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 190 ml water
  - 760 ml water for_starch | pour le kondowole | for the kondowole
  - 330 g cassava_flour for_starch
  - salt
steps:
  - fr: Rincez les petits poissons séchés à l’eau chaude et rangez-les dans une casserole sous les tomates, l’oignon et l’huile.
    en: Rinse the small dried fish in hot water and lay them in a pan under the tomatoes, onion and oil.
  - fr: Salez, ajoutez l’eau et laissez bouillir doucement 20 min.
    en: Season, add the water and boil gently for 20 min.
  - fr: Pendant ce temps, versez la farine de manioc dans l’eau bouillante. Calez bien la marmite et tournez énergiquement 8 min à feu doux, jusqu’à obtenir une pâte translucide.
    en: Meanwhile, pour the cassava flour into the boiling water. Brace the pot and stir hard over low heat for 8 min, until translucent.
    for_starch: true
  - fr: Détachez-en des bouchées avec les doigts mouillés et mangez-les avec les poissons en sauce.
    en: Pull off pieces with wet fingers to scoop up the fish.
    for_starch: true
