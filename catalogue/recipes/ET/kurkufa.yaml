title: {fr: Kurkufa, en: Kurkufa}
aliases: [korkufa]
summary:
  fr: Boulettes de maïs cuites avec des feuilles de moringa, le repas quotidien du pays konso.
  en: Maize dumplings cooked with moringa leaves, the daily meal of Konso country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 1
art: {vessel: calabash, plating: pool, sauce: leafy green, toppings: [meatball cream]}
ingredients:
  - 320 g maize_flour
  - 1 l water
  - 300 g moringa_leaves | effeuillées | stripped from the stalks
  - 1 onion | haché | chopped
  - 3 clove garlic | pilé | crushed
  - 1 green_chilli optional | haché | chopped
  - 3 tbsp vegetable_oil
  - 1 tsp salt
steps:
  - fr: Ébouillantez la farine de maïs avec le tiers de l’eau, ajoutez le sel et pétrissez dès que la pâte a tiédi. Serrez de petites boulettes dans votre paume.
    en: Scald the maize flour with a third of the water, add the salt and knead once cool enough to handle. Squeeze small dumplings in your palm.
  - fr: Faites bouillir les feuilles de moringa 5 min dans le reste de l’eau.
    en: Boil the moringa leaves in the remaining water for 5 min.
  - fr: Posez les boulettes dessus et laissez cuire à couvert 20 min à feu moyen, sans remuer, jusqu’à ce que leur cœur ne soit plus farineux.
    en: Lay the dumplings on top and cover over medium heat for 20 min, without stirring, until no longer floury inside.
  - fr: Dorez l’oignon, l’ail et le piment vert 5 min dans l’huile, versez dans la marmite presque sèche et mélangez.
    en: Brown the onion, garlic and green chilli in the oil for 5 min, pour into the nearly dry pot and mix.
