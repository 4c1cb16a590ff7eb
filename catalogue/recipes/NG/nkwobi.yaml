title: {fr: Nkwobi, en: Nkwobi}
summary:
  fr: Pied de bœuf dans une sauce jaune, épaisse et épicée, partagé le soir dans un petit mortier de bois.
  en: Cow foot in a thick, spicy yellow sauce, shared in the evening from a small wooden mortar.
type: starter
servings: 6
minutes: 175
frequency: rare
keeps: 2
art: {vessel: calabash, plating: pool, sauce: creamy gold, toppings: [meat tan, onion, leaves]}
ingredients:
  - 1.2 kg cow_foot | en petits morceaux | in small pieces
  - 2 onion
  - 1 stock_cube
  - 100 ml palm_oil
  - 0.75 tsp potash
  - 3 calabash_nutmeg | grillés et moulus | toasted and ground
  - 2 tbsp ground_crayfish
  - 2 scotch_bonnet | pilés | pounded
  - 60 g ugba
  - salt
steps:
  - fr: Cuisez le pied de bœuf 2 h 30 à feu doux avec le cube, la moitié des oignons et de l’eau à hauteur, jusqu’à ce qu’il soit gélatineux. Égouttez-le.
    en: Simmer the cow foot for 2 h 30 with the stock cube, half the onions and water to cover, until gelatinous. Drain it.
  - fr: Faites fondre la potasse dans un fond d’eau, filtrez et battez-la goutte à goutte dans l’huile de palme, qui épaissit et jaunit.
    en: Dissolve the potash in a splash of water, strain and beat it drop by drop into the palm oil, which thickens and turns yellow.
  - fr: Ajoutez le pèbè, la poudre de crevettes, les piments, l’ugba et la viande. Salez et réchauffez 5 min en remuant.
    en: Add the calabash nutmeg, ground crayfish, Scotch bonnets, ugba and meat. Season and heat for 5 min, stirring.
  - fr: Servez chaud, couronné du reste des oignons en anneaux crus.
    en: Serve hot, crowned with the remaining onion in raw rings.
