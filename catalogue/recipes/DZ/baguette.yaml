title: {fr: Baguette, en: Baguette}
aliases: [pain du boulanger, خبز, باقيط]
summary:
  fr: Le pain long acheté chaque jour dans les villes du Maghreb, posé près de tous les plats en sauce.
  en: The long loaf bought daily in the towns of the Maghreb and set beside every dish with a sauce.
type: side
servings: 4
minutes: 5
frequency: everyday
keeps: 0
freezes: true
art: {vessel: basket, plating: beside, base: baguette, toppings: []}
ingredients:
  - 1.5 baguette
steps:
  - fr: Gardez le pain entier dans un sac en toile jusqu’au repas, pour que la mie ne sèche pas.
    en: Keep the bread whole in a cloth bag until the meal, so that the crumb does not dry out.
  - fr: Débitez la baguette en morceaux larges de trois doigts et présentez-les dans une corbeille.
    en: Saw the baguette into pieces three fingers wide and offer them in a basket.
