title: {fr: Sambuus, en: Sambuus}
aliases: [sambusa somalien]
summary:
  fr: Triangles de pâte maison au bœuf, à l’oignon vert et au piment, indispensables pour rompre le jeûne.
  en: Triangles of home-made pastry with beef, spring onion and chilli, essential for breaking the fast.
type: snack
servings: 6
minutes: 95
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [so-basbaas, so-shaah]
art: {vessel: enamel, plating: pile, toppings: [triangle caramel, chilli green]}
ingredients:
  - 260 g wheat_flour
  - 150 ml water
  - 400 g minced_beef
  - 1 bunch spring_onion | émincés | sliced
  - 2 green_chilli optional | hachés | chopped
  - 1 tbsp xawaash
  - 600 ml vegetable_oil for_frying
  - 0.5 tsp salt | pour la pâte | for the dough
  - salt
steps:
  - fr: Gardez un peu de farine pour faire une colle. Pétrissez le reste avec l’eau et le sel mesuré, et laissez reposer 20 min à couvert.
    en: Keep a little flour to make a paste for sealing. Knead the rest with the water and measured salt, and leave, covered, for 20 min.
  - fr: Pendant ce temps, desséchez le bœuf haché 10 min à la poêle avec le xawaash et du sel, puis ajoutez les oignons verts et les piments.
    en: Meanwhile, fry the minced beef dry for 10 min with the xawaash and salt, then add the spring onions and chillies.
  - fr: Abaissez ensemble, deux par deux, des disques de pâte huilés. Chauffez-les quelques secondes par face, séparez-les et coupez en quarts.
    en: Roll out oiled discs of dough together in pairs. Griddle for a few seconds a side, peel apart and cut in quarters.
  - fr: Formez des cornets, remplissez-les et collez le rabat.
    en: Form cones, fill them and stick down the flap.
  - fr: Faites frire 4 min par fournée dans l’huile à 170 °C, jusqu’à ce que la pâte se couvre de bulles dorées. Égouttez bien.
    en: Fry in the oil at 170 °C for 4 min per batch, until covered in golden bubbles. Drain well.
