title: {fr: Égousi d’Ijebu, en: Egusi Ijebu}
summary:
  fr: Version lisse et sans feuilles de la sauce égousi, aux graines grillées, que les Ijebu mangent avec leur eba acidulé.
  en: A smooth, leafless egusi soup of toasted seeds that the Ijebu eat with their tangy eba.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
keeps: 2
freezes: true
same_as: bj-sauce-goussi
starch: {side: ng-eba, dish: {fr: Égousi d’Ijebu, en: Egusi Ijebu}, alternatives: [ng-poundo, ng-pounded-yam, ng-amala, ng-semo, ng-akpu, ng-wheat-swallow]}
art: {vessel: bowl, plating: beside, base: ball beige, sauce: creamy orange red, toppings: [smoked_fish]}
ingredients:
  - 140 g egusi
  - 250 g smoked_fish | en gros morceaux, sans arêtes | boned, in large pieces
  - 1 red_pepper
  - 2 tomato
  - 1 scotch_bonnet optional
  - 2 tsp ogiri
  - 3 tbsp palm_oil
  - 750 ml water | pour la sauce | for the soup
  - 340 g gari for_starch | blanc et acide | white and sour
  - salt
steps:
  - fr: Grillez les graines d’égousi 6 min à sec, jusqu’à ce qu’elles gonflent et crépitent. Mixez-les avec la moitié de l’eau en un liquide parfaitement lisse.
    en: Dry-toast the egusi seeds for 6 min, until they swell and crackle. Blend them with half the water until perfectly smooth.
  - fr: Mixez le poivron, les tomates et le piment avec le reste de l’eau. Faites bouillir 12 min avec l’huile de palme et l’ogiri.
    en: Blend the red pepper, tomatoes and Scotch bonnet with the remaining water. Boil for 12 min with the palm oil and ogiri.
  - fr: Versez l’égousi en remuant, ajoutez le poisson fumé, salez et cuisez 15 min à feu doux, en tournant souvent pour que rien ne caille.
    en: Stir in the egusi, add the smoked fish, season and cook over low heat for 15 min, stirring often so that nothing curdles.
  - fr: Faites un eba bien ferme en battant le gari avec un peu plus de son volume d’eau bouillante.
    en: Make a stiff eba by beating the gari with a little more than its volume of boiling water.
    for_starch: true
