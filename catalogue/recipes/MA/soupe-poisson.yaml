title: {fr: Soupe de poisson du Nord, en: Northern fish soup}
aliases: [chorba del hout, شوربة الحوت]
summary:
  fr: Soupe de merlan, de crevettes et de vermicelles, fréquente aux tables de ramadan de la région de Tanger.
  en: A soup of whiting, prawns and vermicelli, common on Ramadan tables around Tangier.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: regional
occasions: [iftar]
keeps: 1
goes_with: [ma-dattes-lait]
starch: {side: ma-pain-rond, dish: {fr: Soupe de poisson du Nord, en: Northern fish soup}, alternatives: [dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: clear orange, toppings: [prawn, lime yellow], finish: herbs}
ingredients:
  - 350 g white_fish_fillet | en cubes | cubed
  - 300 g prawns | entières | whole
  - 100 g vermicelli
  - 3 tomato | râpées | grated
  - 1 onion | râpé | grated
  - 1 carrot | râpée | grated
  - 3 clove garlic | haché | chopped
  - 1 bay_leaf
  - 1 tsp paprika
  - 2 tbsp olive_oil
  - 1.5 l water
  - 1 lemon
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Décortiquez les crevettes. Faites bouillir têtes et carapaces 15 min dans l’eau avec le laurier, puis filtrez en pressant.
    en: Peel the prawns. Boil the heads and shells in the water with the bay leaf for 15 min, then strain, pressing hard.
  - fr: Pendant ce temps, faites revenir l’oignon, la carotte et l’ail 6 min dans l’huile, puis les tomates et le paprika 5 min.
    en: Meanwhile, fry the onion, carrot and garlic in the oil for 6 min, then the tomatoes and paprika for 5 min.
  - fr: Mouillez du bouillon, salez et laissez frémir 12 min.
    en: Add the stock, season and simmer for 12 min.
  - fr: Ajoutez le poisson, les crevettes et les vermicelles et laissez frémir 5 min, jusqu’à ce que le poisson soit opaque. Servez avec le citron en quartiers.
    en: Add the fish, prawns and vermicelli and simmer for 5 min, until the fish is opaque. Serve with lemon wedges.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
