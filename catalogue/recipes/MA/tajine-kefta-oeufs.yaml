title: {fr: Tajine de kefta aux œufs, en: Kefta tagine with eggs}
aliases: [kefta mkaouara, kefta bel bid, طاجين الكفتة بالبيض]
summary:
  fr: Petites boulettes et œufs pochés dans une sauce tomate au cumin, le dîner vite fait de tout le pays.
  en: Little meatballs and eggs poached in a cumin tomato sauce, the whole country’s quick supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
goes_with: [ma-salade-marocaine, ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Tajine de kefta aux œufs, en: Kefta tagine with eggs}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: chunky red, toppings: [meatball, poached_egg], finish: herbs}
ingredients:
  - 400 g minced_beef
  - 5 tomato | râpées | grated
  - 4 egg
  - 2 clove garlic | écrasé | crushed
  - 0.5 bunch parsley | haché | chopped
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 onion | râpé et pressé | grated and squeezed dry
  - 2 tsp paprika
  - 2 tsp cumin
  - 2 tbsp olive_oil
  - 400 g round_bread for_starch
  - 0.5 tsp salt | pour la sauce | for the sauce
  - 0.5 tsp salt | pour les boulettes | for the meatballs
steps:
  - fr: Faites réduire les tomates 10 min à feu moyen dans une sauteuse avec l’huile, l’ail, du sel et la moitié du paprika et du cumin.
    en: Cook down the tomatoes for 10 min in a sauté pan over medium heat with the oil, garlic, salt and half the paprika and cumin.
  - fr: Pendant ce temps, pétrissez le bœuf haché avec l’oignon, le persil, la coriandre, le reste des épices et du sel. Roulez des boulettes de la taille d’une cerise.
    en: Meanwhile, knead the minced beef with the onion, parsley, coriander, the remaining spices and salt. Roll cherry-sized balls.
  - fr: Déposez-les dans la sauce, couvrez et laissez cuire 8 min en les retournant à mi-cuisson.
    en: Drop them into the sauce, cover and cook for 8 min, turning them halfway.
  - fr: Cassez les œufs entre les boulettes et laissez cuire à couvert 4 min pour que le blanc prenne.
    en: Crack the eggs between the meatballs and cook, covered, for 4 min to set the whites.
  - fr: Mangez dans le plat, en pinçant chaque bouchée dans un morceau de pain.
    en: Eat from the pan, pinching up each mouthful in a piece of the bread.
    for_starch: true
