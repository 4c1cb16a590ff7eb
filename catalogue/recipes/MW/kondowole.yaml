title: {fr: Kondowole et usipa, en: Kondowole with usipa}
aliases: [kondowole, usipa]
summary:
  fr: Pâte de manioc très élastique et sardines du lac, le repas des pêcheurs de Nkhata Bay.
  en: Very stretchy cassava dough with lake sardines, the meal of Nkhata Bay’s fishermen.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: enamel, plating: beside, base: ball beige, sauce: clear red, toppings: [small_fish]}
ingredients:
  - 150 g dried_small_fish
  - 4 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 950 ml water
  - 330 g cassava_flour
  - salt
steps:
  - fr: Rincez les petits poissons séchés à l’eau chaude et rangez-les dans une casserole sous les tomates, l’oignon et l’huile.
    en: Rinse the small dried fish in hot water and lay them in a pan under the tomatoes, onion and oil.
  - fr: Salez, ajoutez un cinquième de l’eau et laissez bouillir doucement 20 min.
    en: Season, add a fifth of the water and boil gently for 20 min.
  - fr: Pendant ce temps, versez la farine de manioc dans le reste de l’eau bouillante. Calez bien la marmite et tournez énergiquement 8 min à feu doux, jusqu’à obtenir une pâte translucide.
    en: Meanwhile, pour the cassava flour into the rest of the water, boiling. Brace the pot and stir hard over low heat for 8 min, until translucent.
  - fr: Détachez-en des bouchées avec les doigts mouillés et mangez-les avec les poissons en sauce.
    en: Pull off pieces with wet fingers to scoop up the fish.
