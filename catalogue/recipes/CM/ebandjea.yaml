title: {fr: Ebandjéa, en: Ebandjea}
aliases: [ebandja]
summary:
  fr: Poisson frais poché au citron et au piment, sans huile, comme on le prépare sur la côte de Kribi.
  en: Fresh fish poached with lemon and chilli and no oil, as it is made on the Kribi coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: regional
keeps: 2
starch: {side: cm-baton-de-manioc, dish: {fr: Ebandjéa, en: Ebandjea}, alternatives: [cm-miondo, cm-plantains-bouillis]}
art: {vessel: enamel, plating: beside, base: sticks, sauce: clear gold, toppings: [fish_steak, lime yellow, chilli]}
ingredients:
  - 1 kg sea_bream | écaillée et vidée | scaled and gutted
  - 2 lemon
  - 1 scotch_bonnet optional
  - 1 onion
  - 2 tomato
  - 6 sprig scent_leaf
  - 350 ml water
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Tronçonnez la dorade, salez-la et arrosez-la du jus des citrons. Laissez-la 5 min.
    en: Cut the sea bream into thick pieces, salt it and pour over the juice of the lemons. Leave for 5 min.
  - fr: Tapissez une marmite de l’oignon et des tomates en tranches, posez le poisson dessus avec son jus, le piment écrasé et le basilic.
    en: Line a pot with the sliced onion and tomatoes and set the fish on top with its juice, the crushed Scotch bonnet and scent leaf.
  - fr: Versez l’eau, couvrez et cuisez 15 min à feu vif, sans remuer. Le bouillon doit rester clair et bien acide.
    en: Pour in the water, cover and cook for 15 min over high heat without stirring. The broth should stay clear and sharp.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés et les tremper dans le bouillon.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped for dunking in the broth.
    for_starch: true
