title: {fr: Gonré, en: Gonré}
aliases: [gaonré, faro]
summary:
  fr: Pains de niébé cuits à la vapeur dans des feuilles, mangés à l’huile et au piment les jours de marché.
  en: Bean cakes steamed in leaves, eaten with oil and chilli on market days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
freezes: true
goes_with: [bf-zoom-koom]
art: {vessel: leaf, plating: pile, sauce: onion red, toppings: [patty beige, parcel, onion]}
ingredients:
  - 350 g cowpea_flour
  - 450 ml water | tiède | lukewarm
  - 2 pinch potash
  - 2 tsp baobab_leaf_powder
  - 2 banana_leaf
  - 2 onion | émincés | sliced
  - 2 tomato | en dés | diced
  - 4 tbsp vegetable_oil
  - 0.5 tsp chilli_powder optional
  - 0.75 tsp salt | pour la pâte | for the batter
  - 2 pinch salt | pour la sauce | for the sauce
steps:
  - fr: Dissolvez la potasse et le sel de la pâte dans l’eau. Versez sur la farine de niébé et la poudre de feuilles de baobab et battez 10 min, jusqu’à ce qu’une goutte de pâte flotte sur l’eau.
    en: Dissolve the potash and the salt for the batter in the water. Pour onto the bean flour and baobab leaf powder and beat for 10 min, until a drop of batter floats on water.
  - fr: Pliez des morceaux de feuille de bananier ébouillantés en cornets, remplissez-les aux deux tiers et fermez.
    en: Fold scalded pieces of banana leaf into cones, fill two thirds full and close.
  - fr: Cuisez 40 min à la vapeur ; une lame doit ressortir propre.
    en: Steam for 40 min; a blade should come out clean.
  - fr: Pendant ce temps, faites revenir oignons et tomates 8 min dans l’huile avec le piment et du sel. Versez sur le gonré déballé et tranché.
    en: Meanwhile, fry the onions and tomatoes in the oil for 8 min with the chilli powder and salt. Pour over the unwrapped, sliced gonré.
