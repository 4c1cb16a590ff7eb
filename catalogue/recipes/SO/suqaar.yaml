title: {fr: Suqaar, en: Suqaar}
aliases: [suqaar hilib]
summary:
  fr: Tout petits dés de bœuf sautés avec poivron et carotte, servis à toute heure avec du pain plat.
  en: Tiny cubes of beef sautéed with pepper and carrot, served at any hour with flatbread.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
goes_with: [so-basbaas, so-shaah]
starch: {side: so-kimis, dish: {fr: Suqaar, en: Suqaar}, alternatives: [so-canjeero-nature, mu-riz-blanc, et-dabo]}
art: {vessel: skillet, plating: beside, base: chapati, sauce: chunky brown, toppings: [meat, pepper green, carrot]}
ingredients:
  - 450 g beef_steak | en dés de 1 cm | in 1 cm dice
  - 1 onion | émincé | sliced
  - 2 carrot | en fines rondelles | thinly sliced
  - 1 green_pepper | en dés | diced
  - 2 tsp xawaash
  - 2 tbsp vegetable_oil
  - 100 ml water
  - 0.5 bunch fresh_coriander
  - 4 chapati for_starch | ou sabaayad | or sabaayad
  - salt
steps:
  - fr: Faites sauter le bœuf et l’oignon 7 min dans l’huile à feu vif.
    en: Sauté the beef and onion in the oil over high heat for 7 min.
  - fr: Ajoutez les carottes, le xawaash, du sel et l’eau ; laissez cuire à couvert 8 min.
    en: Add the carrots, xawaash, salt and water; cook, covered, for 8 min.
  - fr: Jetez-y le poivron et laissez réduire 4 min, jusqu’à ce que le jus enrobe la viande.
    en: Throw in the pepper and reduce for 4 min, until the juices coat the meat.
  - fr: Couvrez de coriandre.
    en: Cover with the coriander.
  - fr: Servez avec les chapatis réchauffés.
    en: Serve with the warmed chapatis.
    for_starch: true
