title: {fr: Chapatis feuilletés, en: Layered chapatis}
aliases: [chapati, chapo, chapati za kusukuma]
summary:
  fr: Galettes souples roulées en escargot, autrefois réservées à Noël, aujourd’hui mangées avec le thé du matin.
  en: Soft coiled flatbreads, once kept for Christmas and now eaten with morning tea.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 90
frequency: everyday
occasions: [christmas, iftar]
keeps: 3
freezes: true
goes_with: [ke-chai]
art: {vessel: basket, plating: pile, toppings: [round_pancake gold]}
ingredients:
  - 420 g wheat_flour
  - 2 tsp sugar
  - 1 tsp salt
  - 250 ml water | chaude | warm
  - 5 tbsp vegetable_oil
steps:
  - fr: Pétrissez 10 min la farine, le sucre, le sel, l’eau et le quart de l’huile. Laissez reposer 30 min sous un torchon.
    en: Knead the flour, sugar, salt, water and a quarter of the oil for 10 min. Rest under a tea towel for 30 min.
  - fr: Étalez finement, badigeonnez d’huile et coupez en larges bandes. Roulez chacune en corde, puis en escargot.
    en: Roll out thinly, brush with oil and cut into wide strips. Roll each into a rope, then a coil.
  - fr: Après 10 min, aplatissez les escargots en disques grands comme une assiette.
    en: After 10 min, roll the coils into plate-sized rounds.
  - fr: Cuisez-les à sec 1 min par face sur une poêle épaisse, puis huilez et faites-les tourner jusqu’aux taches dorées. Gardez-les couverts.
    en: Cook in a dry heavy pan for 1 min a side, then oil and spin them until spotted gold. Keep them covered.
