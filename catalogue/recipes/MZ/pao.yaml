title: {fr: Pãozinho, en: Mozambican pão}
aliases: [pão moçambicano]
summary:
  fr: Petits pains fendus et farinés, à la croûte fine, que l’on va chercher chauds chaque matin.
  en: Floury split rolls with a thin crust, fetched warm every morning.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 155
frequency: rare
keeps: 2
freezes: true
art: {vessel: basket, plating: pile, toppings: [bun gold]}
ingredients:
  - 520 g wheat_flour
  - 330 ml water | tiède | warm
  - 1 sachet dried_yeast
  - 1 tsp sugar
  - 1 tbsp vegetable_oil
  - 1.5 tsp salt
steps:
  - fr: Gardez une poignée de farine et pétrissez le reste 10 min avec l’eau, la levure, le sucre, l’huile et le sel. Laissez doubler 1 h 10.
    en: Keep back a handful of flour and knead the rest for 10 min with the water, yeast, sugar, oil and salt. Let it double for 1 h 10.
  - fr: Formez des boules, farinez-les et creusez un sillon profond avec le tranchant de la main.
    en: Shape balls, flour them and press a deep furrow with the edge of your hand.
  - fr: Faites-les lever 40 min sur un torchon, fente dessous.
    en: Prove for 40 min on a cloth, furrow down.
  - fr: Retournez-les sur une plaque, aspergez d’eau et cuisez 16 min au four préchauffé à 230 °C, jusqu’à ce qu’ils soient blonds et légers.
    en: Flip on to a tray, sprinkle with water and bake for 16 min in a preheated oven at 230 °C, until pale gold and light.
