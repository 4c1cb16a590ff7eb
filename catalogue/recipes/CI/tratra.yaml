title: {fr: Tratra, en: Tratra}
aliases: [tra-tra]
summary:
  fr: Beignets plats et sucrés, pris avec la bouillie le matin ou à la rupture du jeûne.
  en: Flat, sweet fritters, eaten with porridge in the morning or to break the fast.
type: snack
meals: [breakfast]
servings: 6
minutes: 90
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [ci-baca-de-mil, ci-coco-baca]
art: {vessel: enamel, plating: pile, toppings: [round_pancake gold], finish: sugar}
ingredients:
  - 300 g wheat_flour
  - 70 g sugar
  - 1 tsp dried_yeast
  - 340 ml water | tiède | lukewarm
  - 1 pinch nutmeg
  - 1 pinch salt
  - 400 ml vegetable_oil for_frying
steps:
  - fr: "Fouettez la farine, le sucre, la levure, la muscade et le sel avec l’eau : la pâte doit couler en ruban épais."
    en: "Whisk the flour, sugar, yeast, nutmeg and salt with the water: the batter should fall in a thick ribbon."
  - fr: Laissez-la mousser 1 h dans un endroit chaud.
    en: Leave it somewhere warm for 1 h to turn frothy.
  - fr: Chauffez l’huile à 175 °C dans une poêle et versez-y de petites louches de pâte, qui s’étalent en disques.
    en: Heat the oil to 175 °C in a frying pan and pour in small ladles of batter, which spread into discs.
  - fr: Arrosez le dessus d’huile pour les faire gonfler et dorez 2 min par face et par fournée.
    en: Baste the tops with oil to make them puff and brown for 2 min on each side per batch.
