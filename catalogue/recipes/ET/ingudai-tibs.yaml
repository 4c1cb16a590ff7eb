title: {fr: Tibs de champignons, en: Mushroom tibs}
aliases: [ingudai tibs, inguday tibs]
summary:
  fr: Champignons saisis comme une viande, la version citadine du tibs pendant le jeûne.
  en: Mushrooms seared like meat, the city’s version of tibs during the fast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: rare
keeps: 2
starch: {side: et-injera-achetee, dish: {fr: Tibs de champignons, en: Mushroom tibs}, alternatives: [et-injera, et-dabo]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: onion brown, toppings: [mushroom, pepper green]}
ingredients:
  - 650 g mushroom | en quartiers | quartered
  - 3 tbsp vegetable_oil
  - 1 red_onion | émincé | sliced
  - 1 green_pepper | en lanières | in strips
  - 1 sprig rosemary
  - 2 tsp berbere optional
  - 3 clove garlic | haché | chopped
  - 1 tomato | en dés | diced
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites rendre leur eau aux champignons dans une grande poêle sèche, 7 min à feu vif.
    en: Drive the water out of the mushrooms in a large dry pan, 7 min over high heat.
  - fr: Versez l’huile, ajoutez l’oignon, le poivron vert et le romarin, et laissez colorer 5 min.
    en: Pour in the oil, add the onion, green pepper and rosemary, and let them colour for 5 min.
  - fr: Terminez par le berbéré, l’ail, la tomate et du sel, 3 min, juste pour enrober.
    en: Finish with the berbere, garlic, tomato and salt for 3 min, just to coat.
  - fr: Prenez les bouchées avec les injeras.
    en: Pick up mouthfuls with the injera.
    for_starch: true
