title: {fr: Sigá, en: Sigá}
aliases: [sigá de carne de porco]
summary:
  fr: Porc mijoté avec beaucoup de candja, le gombo, et des aubergines amères, pour le repas de midi.
  en: Pork simmered with plenty of candja, or okra, and bitter aubergines, for the midday meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 3
art: {vessel: calabash, plating: beside, base: rice, sauce: okra khaki, toppings: [meat tan, tomato]}
ingredients:
  - 550 g pork | en cubes | cubed
  - 3 clove garlic | pilé | pounded
  - 2 bird_chilli optional | pilés | pounded
  - 1 lemon
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 2 tomato | concassées | chopped
  - 350 g okra | en rondelles | sliced
  - 2 african_aubergine | en quartiers | quartered
  - 400 g rice
  - salt
steps:
  - fr: Frottez le porc d’ail, de piment, de sel et de jus de citron, puis dorez-le 10 min dans l’huile.
    en: Rub the pork with the garlic, chillies, salt and lemon juice, then brown it in the oil for 10 min.
  - fr: Ajoutez les oignons et les tomates, couvrez et laissez 25 min à feu doux dans leur jus.
    en: Add the onions and tomatoes, cover and leave in their own juices on low heat for 25 min.
  - fr: Mettez les gombos, les aubergines et de l’eau à hauteur, et cuisez 22 min, jusqu’à ce que la sauce soit épaisse.
    en: Put in the okra, aubergines and water to cover, and cook for 22 min, until the sauce is thick.
  - fr: Pendant ce temps, faites cuire le riz 18 min à couvert et à feu doux dans le double de son volume d’eau. Versez le sigá dessus.
    en: Meanwhile, cook the rice covered on low heat for 18 min in double its volume of water. Pour the sigá over it.
