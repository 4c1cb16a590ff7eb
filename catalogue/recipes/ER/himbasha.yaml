title: {fr: Himbasha, en: Himbasha}
aliases: [hembesha, ambasha]
summary:
  fr: Pain rond à la cardamome gravé comme une roue, rompu aux fêtes et mangé avec le thé du matin.
  en: A round cardamom bread scored like a wheel, broken at celebrations and eaten with morning tea.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 135
frequency: sometimes
occasions: [ceremony, christmas, easter]
keeps: 4
freezes: true
goes_with: [et-shai, et-buna]
art: {vessel: basket, plating: pool, base: pie gold, toppings: [raisin]}
ingredients:
  - 500 g wheat_flour
  - 1 sachet dried_yeast
  - 50 g sugar
  - 1 tsp cardamom | moulue | ground
  - 1 tsp nigella
  - 1 tsp salt
  - 300 ml water | tiède | lukewarm
  - 4 tbsp vegetable_oil
  - 50 g raisins optional
steps:
  - fr: Réunissez la farine, la levure, le sucre, la cardamome, la nigelle et le sel. Pétrissez 10 min avec l’eau et les trois quarts de l’huile, puis ajoutez les raisins secs.
    en: Combine the flour, yeast, sugar, cardamom, nigella and salt. Knead for 10 min with the water and three quarters of the oil, then add the raisins.
  - fr: Après 1 h de pousse, étalez en disques de l’épaisseur d’un doigt, à la taille de votre poêle.
    en: After 1 h of rising, roll into finger-thick rounds the size of your pan.
  - fr: Gravez au couteau des rayons et des cercles, et laissez regonfler 20 min.
    en: Score spokes and circles with a knife, and let them puff again for 20 min.
  - fr: Cuisez dans la poêle huilée et couverte, à feu doux, 10 min d’un côté et 6 min de l’autre, jusqu’à ce que cela sonne creux.
    en: Cook in the oiled, covered pan over low heat, 10 min on one side and 6 min on the other, until it sounds hollow.
