title: {fr: Pain sucré beurré, en: Buttered sweet rolls}
aliases: [pain sucré]
summary:
  fr: Petits pains doux à mie serrée que les marchandes ambulantes vendent dans les rues au lever du jour.
  en: Soft, close-crumbed sweet rolls that hawkers sell in the streets at daybreak.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 160
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: basket, plating: pile, toppings: [bun gold, butter]}
ingredients:
  - 500 g wheat_flour
  - 90 g sugar
  - 1 sachet dried_yeast
  - 280 ml milk | tiède | lukewarm
  - 80 g butter | mou | soft
  - 1 tsp vanilla_extract
  - 1 tsp salt
steps:
  - fr: Pétrissez 12 min la farine, le sucre, la levure, le sel, la vanille, le lait et la moitié du beurre, jusqu’à obtenir une pâte satinée.
    en: Knead the flour, sugar, yeast, salt, vanilla, milk and half the butter for 12 min, until satiny.
  - fr: Laissez pousser 1 h 15 à couvert, puis chassez l’air et roulez des navettes.
    en: Leave to rise, covered, for 1 h 15, then knock back and roll into short ovals.
  - fr: Rangez-les côte à côte dans un moule chemisé et attendez 40 min qu’elles se touchent.
    en: Set them side by side in a lined tin and wait 40 min for them to touch.
  - fr: Cuisez 20 min au four préchauffé à 180 °C. Détachez-les tièdes, fendez-les et tartinez du beurre restant.
    en: Bake for 20 min in a preheated oven at 180 °C. Pull apart while warm, split and spread with the remaining butter.
