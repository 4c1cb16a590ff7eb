title: {fr: Poisson poêlé et bananes bouillies, en: Fried fish with boiled bananas}
aliases: [peixe frito com banana, voador frito]
summary:
  fr: Le repas de tous les jours dans les îles, avec du maquereau à la place du poisson volant.
  en: The islands’ everyday meal, with mackerel standing in for flying fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 1
starch: {side: st-banana-cozida, dish: {fr: Poisson poêlé aux oignons, en: Fried fish with onions}, alternatives: [st-fruta-pao-cozida, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: tubers cream, sauce: onion gold, toppings: [fish, lime]}
ingredients:
  - 4 mackerel | petits, vidés | small, gutted
  - 4 clove garlic
  - 2 lime
  - 1 bird_chilli optional
  - 5 tbsp vegetable_oil
  - 2 onion | en rondelles | in rings
  - 1 tomato | en dés | diced
  - 8 green_banana for_starch
  - salt
steps:
  - fr: Ouvrez les maquereaux à plat. Assaisonnez-les d’ail et de piment pilés, de sel et du jus des citrons verts, et laissez-les 15 min.
    en: Open the mackerel out flat. Season with the pounded garlic and chilli, salt and the lime juice, and leave for 15 min.
  - fr: Pendant ce temps, fendez la peau des bananes vertes et faites-les bouillir 25 min, puis pelez-les.
    en: Meanwhile, slit the skins of the green bananas and boil them for 25 min, then peel them.
    for_starch: true
  - fr: Essuyez les poissons et poêlez-les 4 min par face dans l’huile, jusqu’à ce qu’ils soient bruns et secs sur les bords.
    en: Wipe the fish and pan-fry in the oil for 4 min a side, until brown and dry at the edges.
  - fr: Passez les oignons et la tomate 5 min dans la même huile et versez sur le poisson.
    en: Turn the onions and tomato in the same oil for 5 min and pour over the fish.
  - fr: Servez avec les bananes.
    en: Serve with the bananas.
    for_starch: true
