title: {fr: Thiou aux crevettes, en: Prawn thiou}
aliases: [cuu sipax, thiou sipakh]
summary:
  fr: Crevettes rapidement pochées dans une sauce tomate, un repas vite prêt sur la côte.
  en: Prawns briefly poached in tomato sauce, a quick meal along the coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
freezes: true
starch: {side: sn-riz-blanc, dish: {fr: Thiou aux crevettes, en: Prawn thiou}, alternatives: [gn-fonio-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [prawn, pepper green], finish: herbs}
ingredients:
  - 500 g prawns | décortiquées | peeled
  - 2 tbsp vegetable_oil
  - 2 onion | hachés fin | finely chopped
  - 1 green_pepper | en dés | diced
  - 2 clove garlic | écrasé | crushed
  - 3 tomato | concassées | chopped
  - 2 tbsp tomato_paste
  - 1 bay_leaf
  - 1 scotch_bonnet optional
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Faites sauter les oignons et le poivron 4 min dans l’huile à feu vif.
    en: Toss the onions and green pepper in the oil over high heat for 4 min.
  - fr: Ajoutez l’ail, les tomates, le concentré, le laurier, le piment entier, du sel et un peu d’eau. Laissez réduire 15 min à feu moyen.
    en: Add the garlic, tomatoes, tomato purée, bay leaf, whole Scotch bonnet, salt and a little water. Reduce over medium heat for 15 min.
  - fr: Pendant ce temps, jetez le riz dans une fois et demie son volume d’eau bouillante salée, couvrez et laissez-le 15 min à feu doux.
    en: Meanwhile, tip the rice into one and a half times its volume of boiling salted water, cover and leave on low heat for 15 min.
    for_starch: true
  - fr: Plongez les crevettes 4 min dans la sauce, juste le temps qu’elles rosissent. Ôtez le piment avant de servir.
    en: Drop the prawns into the sauce for 4 min, just until pink. Take out the chilli before serving.
