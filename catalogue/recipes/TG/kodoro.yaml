title: {fr: Pâte de sorgho sauce kodoro, en: Sorghum paste with kodoro sauce}
aliases: [kodoro, kodoyo]
summary:
  fr: Feuilles de baobab pilées au gingembre et à la moutarde de néré, une sauce très aimée dans le Nord et le Centre.
  en: Baobab leaves pounded with ginger and fermented locust beans, a much-loved sauce of the north and centre.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 3
freezes: true
starch: {side: td-boule-de-sorgho, dish: {fr: Sauce kodoro, en: Kodoro sauce}, alternatives: [tg-akoume-nature, td-boule-de-mil]}
art: {vessel: calabash, plating: beside, base: ball brown, sauce: leafy dark_green, toppings: [meat]}
ingredients:
  - 250 g fresh_baobab_leaves
  - 250 g smoked_beef | en petits morceaux | in small pieces
  - 1 onion
  - 15 g ginger
  - 1 tbsp soumbala | tchotou | tchotou
  - 1 tsp chilli_powder optional
  - 1 pinch potash
  - 330 g sorghum_flour for_starch
  - 800 ml water | pour la sauce | for the sauce
  - 1.3 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Attendrissez le bœuf fumé 35 min à couvert dans l’eau de la sauce. Pilez les feuilles de baobab fraîches avec l’oignon, le gingembre et le soumbala.
    en: Simmer the smoked beef, covered, for 35 min in the water for the sauce. Pound the fresh baobab leaves with the onion, ginger and locust beans.
  - fr: Ajoutez les feuilles à la viande avec la potasse, le piment et un peu de sel. Cuisez 20 min à découvert, jusqu’à ce que la sauce file.
    en: Add the leaves to the meat with the potash, chilli powder and a little salt. Cook uncovered for 20 min, until the sauce is stretchy.
  - fr: Pendant ce temps, délayez un tiers de la farine de sorgho dans son eau et faites bouillir. Ajoutez la farine restante et tournez 16 min à feu doux, jusqu’à ce que la pâte soit ferme.
    en: Meanwhile, mix a third of the sorghum flour into its water and bring it to the boil. Add the remaining flour and stir on low for 16 min, until firm.
    for_starch: true
  - fr: Servez pâte et sauce dans deux calebasses.
    en: Serve the paste and sauce in two calabashes.
    for_starch: true
