title: {fr: Poisson salé au chou, en: Salt fish with cabbage}
aliases: [poisson salé aux légumes]
summary:
  fr: Poisson salé effeuillé, chou et carottes étuvés ensemble, un pilier des cantines et des buffets de Libreville.
  en: Flaked salt fish, cabbage and carrots stewed together, a mainstay of Libreville canteens and buffets.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
starch: {side: ci-riz-blanc, dish: {fr: Poisson salé au chou, en: Salt fish with cabbage}, alternatives: [cm-baton-de-manioc, cm-plantains-bouillis]}
advance:
  hours: 24
  fr: Couvrez la morue d’eau froide, gardez-la au frais et changez l’eau au moins trois fois.
  en: Cover the salt cod with cold water, keep it chilled and change the water at least three times.
art: {vessel: clay, plating: beside, base: rice, sauce: onion gold, toppings: [cabbage, fish_steak, carrot]}
ingredients:
  - 320 g salt_cod
  - 600 g cabbage
  - 3 carrot
  - 2 onion | hachés | chopped
  - 2 tomato
  - 3 clove garlic | écrasé | crushed
  - 4 tbsp vegetable_oil
  - 280 g rice for_starch
steps:
  - fr: Faites frémir la morue 10 min, puis défaites-la en gros pétales sans peau ni arêtes.
    en: Simmer the salt cod for 10 min, then break it into large flakes free of skin and bone.
  - fr: Dorez-les 6 min dans l’huile avec les oignons et l’ail.
    en: Brown them for 6 min in the oil with the onions and garlic.
  - fr: Ajoutez les tomates en dés, les carottes en bâtonnets et le chou en larges rubans. Couvrez et étuvez 22 min, en mouillant à peine si cela attache.
    en: Add the diced tomatoes, the carrots in sticks and the cabbage in wide ribbons. Cover and stew for 22 min, adding a splash of water only if it sticks.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau, sans l’assaisonner, car le poisson suffit à relever l’assiette.
    en: Meanwhile, cook the rice, covered, for 18 min in twice its volume of unsalted water, as the fish flavours the whole plate.
    for_starch: true
