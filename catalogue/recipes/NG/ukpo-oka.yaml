title: {fr: Ukpo oka, en: Ukpo oka}
aliases: [corn moi moi, igbagwu oka, sapala, abari]
summary:
  fr: Pain de maïs frais à la vapeur, à l’huile rouge et au piment, pour les matins de la saison des épis.
  en: Steamed fresh corn pudding with palm oil and chilli, for mornings in the corn season.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 75
frequency: regional
keeps: 2
freezes: true
art: {vessel: leaf, plating: pile, toppings: [parcel, square gold, corn]}
ingredients:
  - 6 corn_cob | farineux plutôt que doux | starchy rather than sweet
  - 1 red_pepper
  - 1 onion
  - 0.5 scotch_bonnet optional
  - 2 tbsp ground_crayfish
  - 3 tbsp palm_oil
  - 2 banana_leaf
  - 0.75 tsp salt
steps:
  - fr: Détachez les grains de maïs et mixez-les avec le poivron, l’oignon et le piment, presque sans eau, en pâte un peu granuleuse.
    en: Cut the kernels from the corn cobs and blend with the red pepper, onion and Scotch bonnet, using hardly any water, to a slightly grainy batter.
  - fr: Ajoutez l’huile de palme fondue, la poudre de crevettes et du sel.
    en: Stir in the melted palm oil, the ground crayfish and salt.
  - fr: Flambez rapidement les feuilles de bananier, pliez-les en cônes, remplissez-les et rabattez l’ouverture.
    en: Pass the banana leaves quickly over a flame, fold them into cones, fill and tuck the opening under.
  - fr: Rangez-les au-dessus d’une eau bouillante et laissez 45 min à couvert, jusqu’à ce qu’ils soient fermes au toucher.
    en: Stack them above boiling water and leave covered for 45 min, until firm to the touch.
