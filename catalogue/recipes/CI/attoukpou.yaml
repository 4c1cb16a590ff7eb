title: {fr: Attoukpou, en: Attoukpou}
aliases: [atoukpou, galette de manioc]
summary:
  fr: Galette souple de manioc fermenté cuite à la vapeur, cousine de l’attiéké, qui accompagne les sauces du Sud.
  en: A supple steamed cake of fermented cassava, cousin to attiéké, that goes with southern sauces.
type: side
servings: 4
minutes: 85
frequency: regional
keeps: 2
art: {vessel: leaf, plating: pile, toppings: [round_pancake cream]}
ingredients:
  - 700 g cassava_dough
  - 0.5 tsp salt
  - 1 banana_leaf
steps:
  - fr: Serrez la pâte de manioc dans un torchon et laissez-la 30 min sous un poids, jusqu’à ce qu’elle s’effrite.
    en: Tie the cassava dough in a cloth and leave it under a weight for 30 min, until it crumbles.
  - fr: Frottez-la à travers un tamis, jetez les fibres et salez.
    en: Rub it through a sieve, throw away the fibres and add the salt.
  - fr: Étalez-en la moitié sur un doigt d’épaisseur, sans tasser, dans un panier vapeur garni d’un linge.
    en: Spread half of it a finger thick, without pressing, in a cloth-lined steamer.
  - fr: "Couvrez et cuisez 20 min : les grains se soudent et deviennent translucides. Retournez sur la feuille de bananier et recommencez avec le reste."
    en: "Cover and steam for 20 min: the grains fuse and turn translucent. Turn out onto the banana leaf and repeat with the rest."
