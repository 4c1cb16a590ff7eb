title: {fr: Attiéké huile rouge, en: Red oil attiéké}
aliases: [attiéké rouge]
summary:
  fr: Attiéké teinté d’huile de palme et poisson fumé, le repas sans façon des villages lagunaires.
  en: Attiéké stained with palm oil, with smoked fish, the no-fuss meal of lagoon villages.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 1
art: {vessel: leaf, plating: crown, base: couscous orange, toppings: [smoked_fish, onion, chilli]}
ingredients:
  - 600 g attieke
  - 3 tbsp palm_oil
  - 300 g smoked_fish
  - 1 onion
  - 2 tomato
  - 1 scotch_bonnet optional
  - salt
steps:
  - fr: Débarrassez le poisson fumé de sa peau et de ses arêtes. Posez-le sur l’attiéké et chauffez le tout 8 min à la vapeur.
    en: Skin and bone the smoked fish. Lay it on the attiéké and steam both for 8 min.
  - fr: Pendant ce temps, écrasez le piment, les tomates et l’oignon crus avec du sel.
    en: Meanwhile, crush the raw Scotch bonnet, tomatoes and onion with salt.
  - fr: Tiédissez l’huile de palme 2 min sans la laisser fumer. Écartez le poisson et mêlez l’huile à l’attiéké jusqu’à ce que chaque grain soit orange.
    en: Warm the palm oil for 2 min without letting it smoke. Move the fish aside and work the oil in until every grain is orange.
  - fr: Dressez en dôme, avec le poisson et le condiment cru.
    en: Heap into a dome, with the fish and the raw relish.
