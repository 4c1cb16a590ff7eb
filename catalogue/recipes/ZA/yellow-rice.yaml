title: {fr: Riz jaune, en: Yellow rice}
aliases: [geelrys, begrafnisrys]
summary:
  fr: Riz au curcuma, à la cannelle et aux raisins secs, compagnon du bobotie et des rôtis du dimanche.
  en: Rice with turmeric, cinnamon and raisins, the partner of bobotie and Sunday roasts.
type: side
servings: 4
minutes: 30
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: pool, base: rice yellow, toppings: [raisin]}
ingredients:
  - 320 g rice
  - 650 ml water
  - 1 tsp turmeric
  - 1 cinnamon_stick
  - 50 g raisins optional
  - 0.5 tsp salt
steps:
  - fr: Colorez l’eau avec le curcuma, ajoutez la cannelle et le sel et faites-y cuire le riz 16 min, couvert, à feu doux.
    en: Colour the water with the turmeric, add the cinnamon stick and salt and cook the rice in it for 16 min, covered, on low heat.
  - fr: Semez les raisins secs dessus, refermez 5 min hors du feu et mélangez en retirant le bâton.
    en: Scatter the raisins on top, close again off the heat for 5 min and mix, taking out the stick.
