title: {fr: Hergma, en: Hergma}
aliases: [kouraine, kar3in, pieds de veau aux pois chiches, هركمة, كرعين]
summary:
  fr: Pieds de veau ou de bœuf mijotés des heures avec pois chiches et blé, un plat onctueux et généreux des grands froids.
  en: Calf’s or cow’s feet simmered for hours with chickpeas and wheat, a sticky, generous dish for the coldest days.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 270
frequency: sometimes
occasions: [eid_adha]
keeps: 3
freezes: true
goes_with: [ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Hergma, en: Hergma}, alternatives: [ma-khobz, dz-baguette]}
advance:
  hours: 12
  fr: Faites tremper séparément les pois chiches et le blé.
  en: Soak the chickpeas and the wheat berries separately.
art: {vessel: clay, plating: pool, sauce: smooth rust orange, toppings: [meat tan, chickpeas, raisin]}
ingredients:
  - 1.8 kg cow_foot | nettoyé et tronçonné | cleaned and cut up
  - 220 g chickpeas
  - 100 g wheat_berries
  - 60 g raisins optional
  - 2 onion | hachés | chopped
  - 8 clove garlic
  - 1 tbsp paprika
  - 2 tsp cumin
  - 2 tsp ground_ginger
  - 2 tbsp olive_oil
  - 2.5 l water
  - 450 g round_bread for_starch
  - salt
steps:
  - fr: Grattez le pied de bœuf, blanchissez-le 10 min et rincez-le.
    en: Scrape the cow foot, blanch it for 10 min and rinse.
  - fr: Faites-le revenir 10 min dans l’huile avec les oignons, l’ail, le paprika, le cumin et le gingembre.
    en: Fry it in the oil for 10 min with the onions, garlic, paprika, cumin and ginger.
  - fr: Ajoutez l’eau, les pois chiches et le blé noué sans serrer dans une mousseline. Faites bouillir fort 10 min, puis mijoter 3 h 30 à couvert en surveillant le fond.
    en: Add the water, chickpeas and the wheat tied loosely in muslin. Boil hard for 10 min, then simmer, covered, for 3 h 30, checking that it does not stick.
  - fr: Quand les os se détachent, salez, ajoutez les raisins secs et réduisez 15 min. Déballez le blé sur le plat. Servez brûlant.
    en: When the bones come loose, season, add the raisins and reduce for 15 min. Untie the wheat over the dish. Serve piping hot.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
