title: {fr: Beignets koki, en: Accra beans}
aliases: [kossé, beignets de haricot]
summary:
  fr: Beignets salés de farine de niébé, trempés dans du piment sec au petit-déjeuner ou à la rupture du jeûne.
  en: Savoury fritters of black-eyed bean flour, dipped in dry chilli at breakfast or when breaking the fast.
type: snack
meals: [breakfast]
servings: 4
minutes: 50
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [cm-bouillie-de-mais]
art: {vessel: calabash, plating: pile, toppings: [fritter orange, chilli], finish: spice}
ingredients:
  - 250 g cowpea_flour
  - 320 ml water
  - 3 spring_onion
  - 0.5 tsp chilli_powder optional
  - 0.5 tsp ground_ginger
  - 600 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Mélangez la farine de niébé et l’eau, puis laissez-la s’hydrater 20 min.
    en: Mix the bean flour and water, then leave it to hydrate for 20 min.
  - fr: Fouettez 5 min, jusqu’à ce qu’une goutte de pâte flotte dans un verre d’eau. Ajoutez alors les oignons verts ciselés et le sel.
    en: Whisk for 5 min, until a drop of batter floats in a glass of water. Only then add the sliced spring onions and the salt.
  - fr: Déposez de petites cuillerées dans l’huile à 175 °C et laissez-les gonfler et dorer 5 min par fournée en les retournant, jusqu’à ce qu’elles soient cuites à cœur. Égouttez bien.
    en: Slide small spoonfuls into the oil at 175 °C and let them puff and brown for 5 min per batch, turning them, until cooked through. Drain well.
  - fr: Mêlez le piment et le gingembre moulu dans une soucoupe pour y tremper les beignets.
    en: Mix the chilli and ground ginger in a saucer for dipping the fritters.
