title: {fr: Pâte de sorgho sauce kodoro, en: Sorghum paste with kodoro sauce}
aliases: [kodoro]
summary:
  fr: Feuilles de baobab et graines de courge, la sauce du pays kabiyè, servie pendant les luttes Evala.
  en: Baobab leaves and melon seeds, the sauce of Kabiyè country, served during the Evala wrestling.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
art: {vessel: calabash, plating: beside, base: ball brown, sauce: leafy dark_green, toppings: [meat]}
ingredients:
  - 250 g fresh_baobab_leaves | hachées | chopped
  - 250 g smoked_beef | en petits morceaux | in small pieces
  - 60 g egusi | moulues | ground
  - 1 tbsp soumbala
  - 1 tsp chilli_powder
  - 1 pinch potash
  - 330 g sorghum_flour
  - 2.1 l water
  - salt
steps:
  - fr: Faites ramollir le bœuf fumé 35 min dans un bon tiers de l’eau, à petits bouillons, avec le soumbala.
    en: Soften the smoked beef for 35 min in a good third of the water at a gentle boil, with the locust beans.
  - fr: Ajoutez la potasse et les feuilles de baobab fraîches, puis l’égousi par pincées, le piment et peu de sel. Cuisez 20 min.
    en: Add the potash and fresh baobab leaves, then the egusi in pinches, the chilli powder and a little salt. Cook for 20 min.
  - fr: Pendant ce temps, épaississez le reste d’eau bouillante avec la farine de sorgho et tournez 16 min, jusqu’à une pâte lourde.
    en: Meanwhile, thicken the remaining boiling water with the sorghum flour and stir for 16 min, to a heavy paste.
  - fr: Servez pâte et sauce dans deux calebasses.
    en: Serve the paste and sauce in two calabashes.
