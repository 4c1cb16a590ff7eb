title: {fr: Igname frite et poisson frit, en: Fried yam and mackerel}
aliases: [frites d’igname]
summary:
  fr: Gros bâtons d’igname et maquereau croustillant, vendus au bord des routes en fin de journée.
  en: Thick yam chips and crisp mackerel, sold at the roadside at the end of the day.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 0
art: {vessel: plate, plating: beside, base: fries cream, sauce: chunky red, toppings: [fish caramel, onion]}
ingredients:
  - 1 kg yam
  - 600 g mackerel | vidés, en tronçons | gutted and cut into lengths
  - 750 ml vegetable_oil for_frying
  - 3 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 2 clove garlic
  - salt
steps:
  - fr: Pelez l’igname, taillez-la en bâtons gros comme le pouce et trempez-les 10 min dans de l’eau salée. Frottez le maquereau d’ail pilé et de sel.
    en: Peel the yam, cut it into thumb-thick sticks and soak in salted water for 10 min. Rub the mackerel with pounded garlic and salt.
  - fr: "Séchez l’igname et faites-la frire dans l’huile à 165 °C, 12 min par fournée : elle reste pâle, croquante dehors et farineuse dedans. Égouttez-la et gardez-la au chaud."
    en: "Dry the yam and fry it in the oil at 165 °C for 12 min per batch: it stays pale, crunchy outside and floury within. Drain and keep hot."
  - fr: Montez l’huile à 180 °C. Épongez le poisson et faites-le frire 8 min par fournée, jusqu’à ce que la peau soit croustillante.
    en: Bring the oil up to 180 °C. Pat the fish dry and fry it for 8 min per batch, until the skin is crisp.
  - fr: Hachez tomates, oignon et piment, laissez-les compoter 10 min dans un filet d’huile de friture et servez en trempette.
    en: Chop the tomatoes, onion and Scotch bonnet, stew them for 10 min in a dash of the frying oil and serve as a dip.
