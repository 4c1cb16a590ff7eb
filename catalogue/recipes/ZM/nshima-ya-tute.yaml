title: {fr: Nshima au manioc, en: Cassava nshima}
aliases: [ubwali bwa tute, nshima ya tute]
summary:
  fr: Le nshima élastique du Luapula et du Nord-Ouest, où la farine de manioc l’emporte sur le maïs.
  en: The stretchy nshima of Luapula and the North-West, where cassava flour outweighs the maize.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 0
art: {vessel: calabash, plating: pool, base: ball beige}
ingredients:
  - 1 l water
  - 120 g maize_flour
  - 230 g cassava_flour
steps:
  - fr: Avec l’eau et la farine de maïs seule, faites une bouillie fluide et laissez-la bouillir 12 min.
    en: With the water and the maize flour alone, make a runny porridge and let it boil for 12 min.
  - fr: Sur feu doux, ajoutez la farine de manioc et tirez la pâte contre la paroi pendant 7 min, jusqu’à ce qu’elle soit lisse et filante.
    en: Over low heat, add the cassava flour and drag the dough against the side of the pot for 7 min, until smooth and stretchy.
  - fr: Formez des boules avec une cuillère mouillée et couvrez-les jusqu’au service.
    en: Form lumps with a wet spoon and keep them covered until serving.
