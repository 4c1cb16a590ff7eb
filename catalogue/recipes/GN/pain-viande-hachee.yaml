title: {fr: Pain à la viande hachée, en: Conakry mince roll}
summary:
  fr: Bœuf haché allongé de pomme de terre, servi à la cuillère dans le pain devant les écoles et les bureaux.
  en: Mince stretched with potato, spooned into bread outside schools and offices.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
goes_with: [sn-kinkeliba]
same_as: bf-pain-viande-hachee
art: {vessel: board, plating: pile, toppings: [sandwich, cucumber]}
ingredients:
  - 220 g minced_beef
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 1 potato | en tout petits dés | very finely diced
  - 1 tbsp tomato_paste
  - 2 pinch chilli_powder optional
  - 1 baguette
  - 0.5 cucumber | en rondelles | sliced
  - salt
steps:
  - fr: Faites brunir le bœuf haché et l’oignon 6 min dans l’huile.
    en: Brown the minced beef and onion in the oil for 6 min.
  - fr: Ajoutez la pomme de terre, le concentré de tomate, le piment, du sel et de l’eau à hauteur. Laissez cuire 13 min, jusqu’à ce que le mélange soit presque sec.
    en: Add the potato, tomato purée, chilli, salt and water to cover. Cook for 13 min, until almost dry.
  - fr: Tapissez la baguette de concombre et remplissez-la de viande chaude.
    en: Line the baguette with cucumber and fill it with the hot mince.
