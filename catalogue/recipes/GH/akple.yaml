title: {fr: Akple, en: Akple}
summary:
  fr: La pâte des Éwé, faite de farine de maïs non fermentée, plus douce que le banku.
  en: The Ewe dumpling, made from unfermented maize flour and milder than banku.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 290 g maize_flour
  - 180 g cassava_dough
  - 1 l water
  - 0.5 tsp salt
steps:
  - fr: Filtrez la pâte de manioc avec l’eau, ajoutez le sel et chauffez 6 min en tournant, jusqu’à obtenir une bouillie légère.
    en: Strain the cassava dough with the water, add the salt and heat for 6 min, stirring, to a light gruel.
  - fr: Versez-y la farine de maïs et malaxez 14 min sur feu doux avec une spatule solide. Partagez en boules dès que l’akple est lisse.
    en: Pour in the maize flour and work it over low heat for 14 min with a strong paddle. Divide into balls as soon as the akple is smooth.
