title: {fr: Boule de mil, en: Millet boule}
aliases: [foura, hura, donou, la boule]
summary:
  fr: Pâte de mil cuite puis allongée d’eau et de lait caillé, que l’on emporte au champ et boit à la louche.
  en: Cooked millet dough thinned with water and soured milk, carried to the fields and drunk from a ladle.
type: breakfast
meals: [breakfast, lunch]
servings: 4
minutes: 65
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
art: {vessel: calabash, plating: pool, sauce: frothy beige}
ingredients:
  - 280 g millet | décortiqué | hulled
  - 2 selim_pepper
  - 400 ml soured_milk
  - 600 ml water | fraîche, pour délayer | cool, for thinning
  - 1 tbsp sugar
steps:
  - fr: Lavez le mil, laissez-le ressuyer 10 min et pilez-le ou mixez-le avec le poivre de Selim. Tamisez.
    en: Wash the millet, let it dry off for 10 min and pound or blend it with the Selim pepper. Sift.
  - fr: Mouillez à peine cette mouture, tassez-la en grosses boules et faites-les bouillir 30 min.
    en: Barely wet the meal, pack it into big balls and boil them for 30 min.
  - fr: Remettez-les au mortier avec un peu d’eau de cuisson et pilez jusqu’à obtenir une pâte liante.
    en: Return them to the mortar with a little cooking water and pound to a cohesive dough.
  - fr: Défaites-la à la main dans le lait caillé, puis allongez avec l’eau fraîche et le sucre, jusqu’à pouvoir la boire.
    en: Work it into the soured milk by hand, then thin with the cool water and sugar until drinkable.
