title: {fr: Salade da gari, en: Lettuce and gari salad}
summary:
  fr: Laitue, semoule de manioc et tourteau d’arachide brassés ensemble, le repas sans feu de la saison fraîche à Niamey.
  en: Lettuce, gari and peanut cake tossed together, Niamey’s no-cook meal in the cool season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: pool, base: salad, toppings: [tomato, onion], finish: spice}
ingredients:
  - 260 g gari
  - 260 ml water
  - 1 lettuce
  - 3 tomato
  - 1 red_onion
  - 80 g kuli_kuli
  - 2 tbsp peanut_oil
  - 1 lime
  - 0.5 tsp chilli_powder optional
  - salt
steps:
  - fr: "Humectez le gari avec l’eau salée et laissez-le gonfler 8 min : il doit rester en grains."
    en: Dampen the gari with the salted water and let it swell for 8 min; it should stay in grains.
  - fr: Pendant ce temps, lavez la laitue avec soin et taillez-la en rubans. Coupez fin les tomates et l’oignon rouge, et écrasez le kuli-kuli.
    en: Meanwhile, wash the lettuce carefully and cut it into ribbons. Finely chop the tomatoes and red onion, and crush the kuli-kuli.
  - fr: Frottez le gari avec l’huile, le kuli-kuli et le piment, puis mêlez-y les crudités et le jus du citron vert.
    en: Rub the gari with the oil, kuli-kuli and chilli, then mix in the raw vegetables and lime juice.
