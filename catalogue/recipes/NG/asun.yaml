title: {fr: Asun, en: Asun}
aliases: [peppered goat]
summary:
  fr: Chèvre grillée avec sa peau, hachée en bouchées et sautée au piment, qui ouvre les fêtes d’Ondo.
  en: Goat grilled in its skin, chopped small and tossed with hot peppers, the opener at Ondo parties.
type: starter
servings: 6
minutes: 85
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
art: {vessel: skillet, plating: pile, toppings: [meat dark_brown, pepper red, onion, chilli]}
ingredients:
  - 1.2 kg goat | avec la peau, en gros morceaux | skin on, in large pieces
  - 2 onion
  - 3 clove garlic
  - 3 scotch_bonnet
  - 1 red_pepper
  - 1 stock_cube
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites étuver la chèvre 40 min avec l’ail, le cube, du sel et très peu d’eau, jusqu’à ce que la marmite soit sèche.
    en: Braise the goat for 40 min with the garlic, stock cube, salt and very little water, until the pot is dry.
  - fr: Passez-la 20 min sur la braise ou sous le gril, en la retournant, pour que la peau cloque et noircisse par endroits.
    en: Put it over coals or under the grill for 20 min, turning, so the skin blisters and blackens in places.
  - fr: Débitez-la en bouchées. Concassez les piments et le poivron et coupez les oignons en pétales.
    en: Chop it into mouthfuls. Roughly crush the Scotch bonnets and red pepper and cut the onions into petals.
  - fr: Faites-les sauter 4 min dans l’huile à feu vif, ajoutez la viande et remuez 4 min, jusqu’à ce qu’elle en soit couverte.
    en: Stir-fry them in the oil over high heat for 4 min, add the meat and toss for 4 min, until it is coated.
