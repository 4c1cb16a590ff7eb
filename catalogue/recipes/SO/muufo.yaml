title: {fr: Muufo, en: Muufo}
aliases: [mufo]
summary:
  fr: Pain de maïs du Sud, émietté au petit-déjeuner avec de la banane et de l’huile de sésame.
  en: Southern maize bread, crumbled at breakfast with banana and sesame oil.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 125
frequency: everyday
keeps: 2
freezes: true
goes_with: [so-shaah]
art: {vessel: clay, plating: beside, base: loaf cream, toppings: [banana]}
ingredients:
  - 280 g maize_flour | blanche | white
  - 100 g wheat_flour
  - 1.5 tsp dried_yeast
  - 330 ml water | tiède | warm
  - 1 tsp salt
  - 3 banana
  - 3 tbsp sesame_oil | non grillé | untoasted
steps:
  - fr: Mélangez la farine de maïs, la farine de blé, la levure, le sel et l’eau en une pâte humide ; laissez-la fermenter 1 h 30.
    en: Mix the maize flour, wheat flour, yeast, salt and water to a wet dough; let it ferment for 1 h 30.
  - fr: Aplatissez des galettes de 1 cm avec la main mouillée et posez-les dans une poêle épaisse.
    en: Flatten 1 cm rounds with a wet hand and set them in a heavy pan.
  - fr: Cuisez à couvert 5 min par face sur feu moyen, jusqu’à obtenir des plaques brunes.
    en: Cook, covered, over medium heat for 5 min a side, until patched with brown.
  - fr: Rompez-les dans les assiettes et écrasez-les avec les bananes et l’huile de sésame.
    en: Break onto plates and mash with the bananas and sesame oil.
