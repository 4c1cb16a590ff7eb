title: {fr: Fari, en: Fari}
summary:
  fr: Petites galettes de niébé cuites à la vapeur, mangées avec des oignons frits, en en-cas ou au dîner. La farine remplace ici les haricots trempés et moulus.
  en: Small steamed bean cakes eaten with fried onions, as a snack or for dinner. Bean flour stands in here for soaked, ground beans.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
freezes: true
same_as: bf-gonre
art: {vessel: leaf, plating: pile, sauce: onion gold, toppings: [patty beige, chilli]}
ingredients:
  - 340 g cowpea_flour
  - 400 ml water | tiède | lukewarm
  - 1 pinch potash
  - 2 banana_leaf
  - 2 onion | hachés | chopped
  - 4 tbsp vegetable_oil
  - 0.5 tsp chilli_powder optional
  - 1 tsp dried_okra | en poudre | ground
  - 1 tsp salt
steps:
  - fr: Dissolvez la potasse et du sel dans l’eau et battez-y la farine de niébé et le gombo séché 5 min, jusqu’à obtenir une pâte épaisse et aérée.
    en: Dissolve the potash and some salt in the water and beat in the cowpea flour and dried okra for 5 min, to a thick, airy batter.
  - fr: Déposez-la par cuillerées sur des carrés de feuille de bananier assouplie à la flamme et pliez en paquets plats.
    en: Spoon it onto squares of flame-softened banana leaf and fold into flat parcels.
  - fr: "Cuisez 35 min à la vapeur vive : le fari doit être ferme jusqu’au centre."
    en: Steam briskly for 35 min; the fari should be firm to the centre.
  - fr: Pendant ce temps, dorez les oignons 10 min dans l’huile avec le piment. Déballez les galettes, coupez-les et roulez-les dans cet assaisonnement.
    en: Meanwhile, brown the onions in the oil with the chilli for 10 min. Unwrap the cakes, cut them up and roll them in this dressing.
