title: {fr: Tô de mil sauce gombo, en: Millet tô with okra sauce}
aliases: [toh]
summary:
  fr: Pâte de mil ferme trempée dans une sauce filante de gombo au poisson séché, le repas du soir d’une grande partie du Mali.
  en: Firm millet paste dipped in a stretchy okra and dried fish sauce, the evening meal across much of Mali.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
freezes: true
same_as: bf-to-sauce-gombo
starch: {side: ml-to-de-mil, dish: {fr: Sauce gombo au poisson séché, en: Okra and dried fish sauce}, alternatives: [bf-to-de-mais, bf-to-de-sorgho, ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: ball beige, sauce: okra green, toppings: [chilli]}
ingredients:
  - 380 g millet_flour for_starch
  - 1.5 l water for_starch | pour le tô | for the tô
  - 350 g okra | hachés fin | finely chopped
  - 1 onion | pilé | pounded
  - 1.5 tbsp soumbala
  - 1 dried_chilli optional
  - 1 pinch potash
  - 50 g dried_fish | rincé, sans arêtes, pilé | rinsed, boned and pounded
  - salt
steps:
  - fr: Délayez un tiers de la farine de mil dans un quart de l’eau, froide. Faites bouillir le reste de l’eau, versez-y ce mélange et remuez 8 min à feu moyen, jusqu’à obtenir une bouillie.
    en: Mix a third of the millet flour with a quarter of the water, cold. Boil the rest of the water, pour in this mixture and stir over medium heat for 8 min, to a thin porridge.
    for_starch: true
  - fr: Ajoutez le reste de farine par poignées en battant fort contre la paroi. Travaillez 12 min à feu doux, puis moulez dans des bols mouillés.
    en: Add the remaining flour by the handful, beating hard against the side of the pot. Work it on low heat for 12 min, then mould in wet bowls.
    for_starch: true
  - fr: Dans une marmite, couvrez tout juste d’eau les gombos, l’oignon, le soumbala et le piment pilés. Ajoutez le poisson séché, la potasse et du sel et faites bouillir 15 min sans couvercle.
    en: In a pot, barely cover the okra, onion and pounded locust beans and chilli with water. Add the dried fish, potash and salt and boil uncovered for 15 min.
  - fr: Fouettez la sauce pour la rendre filante.
    en: Whisk the sauce until stretchy.
  - fr: Démoulez le tô raffermi et trempez chaque bouchée dans la sauce.
    en: Turn out the firmed tô and dip each mouthful in the sauce.
    for_starch: true
