title: {fr: Ragoût de bœuf dakarois, en: Dakar beef ragout}
aliases: [ragou]
summary:
  fr: Bœuf et pommes de terre dans une sauce brune moutardée, mangés au pain les soirs frais.
  en: Beef and potatoes in a brown mustard gravy, eaten with bread on cool evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: sometimes
occasions: [iftar]
keeps: 3
starch: {side: sn-pain, dish: {fr: Ragoût de bœuf dakarois, en: Dakar beef ragout}, alternatives: [sn-riz-blanc]}
art: {vessel: pot, plating: pool, sauce: onion brown, toppings: [meat, potato, carrot]}
ingredients:
  - 500 g beef | en morceaux | in pieces
  - 2 tbsp vegetable_oil
  - 3 onion | émincés | sliced
  - 3 clove garlic | écrasé | crushed
  - 1 tsp black_pepper
  - 2 bay_leaf
  - 600 g potato | en moitiés | halved
  - 2 carrot | en tronçons | in chunks
  - 1 tbsp mustard
  - 1 tbsp vinegar
  - 1 baguette for_starch
  - salt
steps:
  - fr: Laissez le bœuf attacher et brunir 10 min dans l’huile à feu vif. Décollez les sucs avec les oignons, 5 min.
    en: Let the beef catch and brown in the oil over high heat for 10 min. Loosen the browned bits with the onions for 5 min.
  - fr: Ajoutez l’ail, le poivre, le laurier, du sel et de l’eau à hauteur. Couvrez et laissez mijoter 50 min à feu doux.
    en: Add the garlic, pepper, bay leaves, salt and water to cover. Put on the lid and leave on low heat for 50 min.
  - fr: Enfoncez les pommes de terre et les carottes dans le jus et cuisez 25 min à couvert, jusqu’à ce qu’elles soient tendres.
    en: Push the potatoes and carrots down into the gravy and cook, covered, for 25 min, until tender.
  - fr: Incorporez la moutarde et le vinaigre, puis faites réduire 5 min à découvert.
    en: Stir in the mustard and vinegar, then reduce uncovered for 5 min.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
